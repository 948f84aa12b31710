import { setImmediate } from 'node:timers/promises';
import { MAX_IMPORT_BYTES } from '@fruit/domain/imports/columns';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../platform/refusals';
import { cellText, isFilled, MAX_COLUMNS, tidy, tooLarge, wrongFileType, type Cell, type Sheet } from './table';

/** The markup around a cell weighs several times its text: 10,000 rows of 13 columns come to about 6 MB. */
const MAX_MARKUP_BYTES = 4 * MAX_IMPORT_BYTES;
const MAX_GRID_CELLS = 5_000_000;
const SLICE_BYTES = 4096;

/** Counts what really comes out, since the sizes that an archive declares may be false. */
async function unpackMarkup(bytes: Buffer): Promise<Map<string, string>> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    const isMarkup = /\.(xml|rels)$/.test(file.name);
    if (!isMarkup) return;
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_MARKUP_BYTES) throw tooLarge();
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    await setImmediate();
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks).toString()]));
}

const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills a sheet's whole rectangle, so one stray cell in a far corner could take all the memory. */
function gridCells(markup: string): number {
  let rows = 0;
  let columns = 1;
  for (const [, letters = '', digits = '', isBlank] of markup.matchAll(
    /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>/]{0,200}(\/>)?/g,
  )) {
    rows = Math.max(rows, Number(digits));
    if (!isBlank) columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

/** The reader would give a failed formula (#N/A) as a blank cell, which silently keeps the old price. */
const showFormulaErrors = (markup: string) => markup.replaceAll(' t="e"', ' t="str"');

function toCell(value: unknown): Cell {
  if (typeof value === 'string') return tidy(value);
  // Spreadsheets show 15 digits; beyond them lies binary noise.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return typeof value === 'boolean' || value instanceof Date ? value : '';
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const parts = await unpackMarkup(bytes);
  if (!parts.has('xl/workbook.xml')) throw wrongFileType();
  const cells = [...parts.values()].reduce((sum, markup) => sum + gridCells(markup), 0);
  if (cells > MAX_GRID_CELLS) throw tooLarge();

  const checked = [...parts].map(([name, markup]) => [name, Buffer.from(showFormulaErrors(markup))] as const);
  const sheets = await readWorkbook(Buffer.from(zipSync(Object.fromEntries(checked), { level: 0 })));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const row = { number: index + 1, cells: values.slice(0, MAX_COLUMNS).map(toCell) };
      return row.cells.some(isFilled) ? row : [];
    }),
  }));
}

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(422, { code: 'import_damaged_file' });
  });
  const cells = sheets.flatMap(({ rows }) => rows.flatMap((row) => row.cells));
  if (cells.reduce<number>((length, cell) => length + cellText(cell).length, 0) > MAX_IMPORT_BYTES) throw tooLarge();
  return sheets;
}
