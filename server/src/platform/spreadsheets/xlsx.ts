import { setImmediate } from 'node:timers/promises';
import type { Cell } from 'write-excel-file/node';
import type { CellValue, Column, Table } from './table';

const DEFAULT_WIDTH = 14;
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#E6F2F6' } as const;

function toCell(kind: Column<unknown>['kind'], value: CellValue): Cell {
  if (value === null || value === undefined || value === '') return null;
  switch (kind) {
    case 'text':
      // The format keeps "10-12" or "007" as text even after someone edits the cell.
      return { type: String, value: String(value), format: '@' };
    case 'number':
      return { type: Number, value: Number(value) };
    case 'money':
      return { type: Number, value: Number(value), format: '#,##0.00' };
    // A cell knows no time zone, and the library writes a Date as it reads in UTC.
    case 'date':
      return { type: Date, value: new Date(value), format: 'dd/mm/yyyy' };
    case 'dateTime':
      return { type: Date, value: new Date(`${String(value).replace(' ', 'T')}Z`), format: 'dd/mm/yyyy hh:mm' };
  }
}

/** The whole workbook is built in memory: callers limit the number of rows. */
export async function xlsxBytes<Row>({ title, columns, pages }: Table<Row>): Promise<Buffer> {
  const cells: Cell[][] = [columns.map((column) => ({ value: column.title, ...HEADER_STYLE }))];
  for await (const rows of pages) {
    for (const row of rows) cells.push(columns.map((column) => toCell(column.kind, column.value(row))));
    await setImmediate();
  }
  const { default: writeWorkbook } = await import('write-excel-file/node');
  return writeWorkbook(cells, {
    sheet: title,
    stickyRowsCount: 1,
    columns: columns.map((column) => ({ width: Math.max(column.width ?? DEFAULT_WIDTH, column.title.length + 2) })),
  }).toBuffer();
}
