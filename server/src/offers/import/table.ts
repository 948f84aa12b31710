import { MAX_IMPORT_ROWS } from '@fruit/domain/imports/columns';
import { Refusal } from '../../platform/refusals';

/** A workbook's cells have types of their own; a CSV file's are all text. A blank cell is an empty string. */
export type Cell = string | number | boolean | Date;

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** Holds only the rows that are not blank. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Reading stopped at the limit. */
  isCutShort?: boolean;
}

export const tooLarge = () => new Refusal(413, { code: 'import_file_too_large' });
export const tooManyRows = () => new Refusal(413, { code: 'import_too_many_rows', params: { max: MAX_IMPORT_ROWS } });
export const wrongFileType = () => new Refusal(415, { code: 'import_wrong_file_type' });

export const MAX_COLUMNS = 256;

export const isFilled = (cell: Cell): boolean => cell !== '';

/** Drops padding, and the invisible characters that come along with text pasted from a web page. */
export const tidy = (text: string): string =>
  text
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .normalize('NFC')
    .trim();

export const cellText = (cell: Cell): string => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell));
