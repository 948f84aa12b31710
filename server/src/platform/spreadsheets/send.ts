import { Readable } from 'node:stream';
import { MIME_TYPES, type SpreadsheetFormat } from '@fruit/domain/files';
import type { FastifyReply } from 'fastify';
import { asDownload } from '../http/downloads';
import type { Table } from './table';
import { csvChunks } from './csv';
import { xlsxBytes } from './xlsx';

/** What a route returns to answer with `table` as a file. `name` has no extension. */
export async function asSpreadsheet<Row>(
  reply: Pick<FastifyReply, 'header'>,
  format: SpreadsheetFormat,
  name: string,
  table: Table<Row>,
): Promise<Readable | Buffer> {
  const content = format === 'csv' ? Readable.from(csvChunks(table), { objectMode: false }) : await xlsxBytes(table);
  return asDownload(reply, name, MIME_TYPES[format], content);
}
