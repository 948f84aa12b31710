import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_IMPORT_ROWS } from '@fruit/domain/imports/columns';
import { CsvError, parse } from 'csv-parse/sync';
import { Refusal } from '../../platform/refusals';
import { findHeader, headerScore, MAX_ROWS_ABOVE_HEADER } from './headers';
import { isFilled, MAX_COLUMNS, tidy, tooManyRows, wrongFileType, type Sheet, type SheetRow } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SAMPLE_LENGTH = 16 * 1024;
const HEADER_SAMPLE_LINES = 4 * MAX_ROWS_ABOVE_HEADER;
/** Rows of nothing but separators count here, so that a file full of them is refused quickly. */
const MAX_RECORDS = 10 * MAX_IMPORT_ROWS;

/** An export guards text that looks like a formula with an apostrophe, which is not part of the value. */
const unguard = (text: string) => text.replace(/^'(?=[=+\-@＝＋－＠])/, '');

function readRows(text: string, delimiter: string, { forHeader = false } = {}): Sheet {
  const rows: SheetRow[] = [];
  let records = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      to_line: forHeader ? HEADER_SAMPLE_LINES : undefined,
      ignore_last_delimiters: MAX_COLUMNS,
      on_record: (record: string[], { empty_lines }) => {
        const cells = record.map((cell) => unguard(tidy(cell)));
        records += 1;
        if (cells.some(isFilled)) rows.push({ number: records + empty_lines, cells });
        if (records > MAX_RECORDS || rows.length > MAX_IMPORT_ROWS + MAX_ROWS_ABOVE_HEADER + 1) throw tooManyRows();
        return null;
      },
    });
  } catch (error) {
    if (error instanceof Refusal) return { name: '', rows, isCutShort: true };
    if (!(error instanceof CsvError)) throw error;
    if (!forHeader)
      throw new Refusal(422, {
        code: 'import_unclosed_quote',
        params: { row: records + Number(error.empty_lines) + 1 },
      });
  }
  return { name: '', rows };
}

/** The separator is the one under which the header makes most sense. */
export function readCsv(bytes: Buffer): Sheet {
  // A byte-order mark overrides the encoding that is named here.
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (decoded.includes('\0')) throw wrongFileType();
  // Excel takes a first line of "sep=;" as an instruction, and gives it no row number.
  const text = decoded.replace(/^"?sep=."?[\r\n]+/i, '');
  const start = text.slice(0, HEADER_SAMPLE_LENGTH);
  const scores = SEPARATORS.map((separator) =>
    headerScore(findHeader(readRows(start, separator, { forHeader: true }).rows)),
  );
  return readRows(text, SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',');
}
