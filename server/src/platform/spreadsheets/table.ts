import type { Language } from '@fruit/domain/languages';

export type CellValue = string | number | null | undefined;

export interface Column<Row> {
  title: string;
  /** `money` shows two decimals. A `date` is given as `YYYY-MM-DD`, a `dateTime` as `YYYY-MM-DD HH:mm`. */
  kind: 'text' | 'number' | 'money' | 'date' | 'dateTime';
  /** In characters. */
  width?: number;
  value(row: Row): CellValue;
}

export interface Table<Row> {
  /** Names the sheet, so 31 characters at most. */
  title: string;
  language: Language;
  columns: Column<Row>[];
  /** The rows in batches: `[rows]` when all are at hand. */
  pages: Iterable<Iterable<Row>> | AsyncIterable<Iterable<Row>>;
}
