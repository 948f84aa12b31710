import { Readable } from 'node:stream';
import { MIME_TYPES, type SpreadsheetFormat } from '@fruit/domain/files';
import type { FastifyReply } from 'fastify';
import { asDownload } from '../http/downloads';
import type { Table } from './table';
import { csvChunks } from './csv';
import { xlsxChunks } from './xlsx';

export const spreadsheetOf = <Row>(format: SpreadsheetFormat, table: Table<Row>): Readable =>
  Readable.from(format === 'csv' ? csvChunks(table) : xlsxChunks(table), { objectMode: false });

/** What a route returns to answer with `table` as a file. `name` has no extension. */
export function asSpreadsheet<Row>(
  reply: Pick<FastifyReply, 'header'>,
  format: SpreadsheetFormat,
  name: string,
  table: Table<Row>,
): Readable {
  return asDownload(reply, name, MIME_TYPES[format], spreadsheetOf(format, table));
}
