// The workbook libraries at hand build the whole file in one step, which held up every other request for seconds.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY_MS } from '@fruit/domain/dates';
import { Zip, ZipDeflate } from 'fflate';
import { batchesOf } from '../batches';
import type { CellValue, Column, Table } from './table';
import { escapeText, fixedParts, openRoot, SHEET_PATH, sheetStart, STYLE_OF, TEXTS_PATH } from './xlsx-parts';

/** Each distinct text with its position. Apple's previews show no text that is written in the cell itself. */
type Texts = Map<string, number>;

const DAY_ZERO = Date.UTC(1899, 11, 30);
const TEXTS_PER_CHUNK = 2000;

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function cellNumber(kind: Column<unknown>['kind'] | 'header', value: string | number, texts: Texts): number {
  if (kind === 'number' || kind === 'money') return Number(value);
  const text = String(value);
  // A cell counts days, and knows no time zone.
  if (kind === 'date') return (Date.parse(text) - DAY_ZERO) / DAY_MS;
  if (kind === 'dateTime') return (Date.parse(`${text.replace(' ', 'T')}Z`) - DAY_ZERO) / DAY_MS;
  const position = texts.get(text) ?? texts.size;
  texts.set(text, position);
  return position;
}

function cellXml(place: string, kind: keyof typeof STYLE_OF, value: CellValue, texts: Texts): string {
  if (value === null || value === undefined || value === '') return '';
  const type = kind === 'text' || kind === 'header' ? ' t="s"' : '';
  return `<c r="${place}" s="${STYLE_OF[kind]}"${type}><v>${cellNumber(kind, value, texts)}</v></c>`;
}

async function* sheetXml<Row>({ columns, pages }: Table<Row>, texts: Texts): AsyncGenerator<string> {
  const named = columns.map((column, index) => ({ ...column, name: columnName(index) }));
  const titles = named.map(({ name, title }) => cellXml(`${name}1`, 'header', title, texts));
  yield `${sheetStart(columns)}<row r="1">${titles.join('')}</row>`;
  let number = 1;
  for await (const rows of pages) {
    const lines = Array.from(rows, (row) => {
      number++;
      const cells = named.map(({ name, kind, value }) => cellXml(name + number, kind, value(row), texts));
      return `<row r="${number}">${cells.join('')}</row>`;
    });
    yield lines.join('');
  }
  yield '</sheetData></worksheet>';
}

function* textsXml(texts: Texts): Generator<string> {
  yield openRoot('sst');
  for (const batch of batchesOf([...texts.keys()], TEXTS_PER_CHUNK)) {
    yield batch.map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`).join('');
  }
  yield '</sst>';
}

/** Written as its pages are read. Only the distinct texts stay in memory. */
export async function* xlsxChunks<Row>(table: Table<Row>): AsyncGenerator<Uint8Array> {
  const texts: Texts = new Map();
  const parts = [
    ...Object.entries(fixedParts(table.title)).map(([path, xml]) => [path, [xml]] as const),
    [SHEET_PATH, sheetXml(table, texts)] as const,
    [TEXTS_PATH, textsXml(texts)] as const,
  ];
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for (const [path, pieces] of parts) {
    // With a fixed date, the same rows give the same bytes.
    const entry = Object.assign(new ZipDeflate(path, { level: 1 }), { mtime: '2000-01-01T12:00' });
    zip.add(entry);
    for await (const piece of pieces) {
      entry.push(Buffer.from(piece));
      yield* written.splice(0);
      await letOthersRun();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* written;
}
