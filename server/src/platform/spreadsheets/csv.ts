import { setImmediate } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { CellValue, Column, Table } from './table';

/** Without this mark, Excel reads the file in the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits on semicolons wherever the decimal mark is a comma. */
const MARKS = {
  en: { delimiter: ',', decimal: '.' },
  fr: { delimiter: ';', decimal: ',' },
  es: { delimiter: ';', decimal: ',' },
};

/** The apostrophe stops a spreadsheet from running the text as a formula. */
const asText = (text: string) => (/^[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text);

function cellText(kind: Column<unknown>['kind'], value: CellValue, decimal: string): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return asText(value);
  return (kind === 'money' ? value.toFixed(2) : String(value)).replace('.', decimal);
}

/** One piece of text per page, so that a file of any length takes the memory of one page. */
export async function* csvChunks<Row>({ language, columns, pages }: Table<Row>): AsyncGenerator<string> {
  const { delimiter, decimal } = MARKS[language];
  const options: Options = { delimiter, record_delimiter: 'windows', quoted_match: /[\n\r;\t]/ };
  yield BYTE_ORDER_MARK + stringify([columns.map(({ title }) => asText(title))], options);
  for await (const rows of pages) {
    yield stringify(
      Array.from(rows, (row) => columns.map((column) => cellText(column.kind, column.value(row), decimal))),
      options,
    );
    await setImmediate();
  }
}
