import { buffer } from 'node:stream/consumers';
import type { SpreadsheetFormat } from '@fruit/domain/files';
import { MAX_XLSX_ORDERS, type ExportSize } from '@fruit/domain/orders/documents';
import type { OrderFilters } from '@fruit/domain/orders/history';
import type { Db } from '../../platform/database/types';
import { invalid } from '../../platform/refusals';
import { spreadsheetOf } from '../../platform/spreadsheets/send';
import type { Table } from '../../platform/spreadsheets/table';
import { countOrders, findOrders, orderPages } from '../history/list.queries';
import { presentOrder, type PresentedOrderRow } from '../present';
import { exportColumns } from './export-columns';
import { factsOf, type OrderFacts } from './facts';
import type { Reader } from './reader';

const SAMPLED_ORDERS = 250;

/** One order at a time: a page of parsed orders would live long enough to pile up as garbage in the old heap. */
function* factsIn(rows: PresentedOrderRow[]) {
  for (const row of rows) yield factsOf(presentOrder(row));
}

async function* factPages(db: Db, companyId: string, filters: OrderFilters) {
  for await (const rows of orderPages(db, companyId, filters)) yield factsIn(rows);
}

const tableOf = (pages: Table<OrderFacts>['pages'], companyId: string, reader: Reader): Table<OrderFacts> => ({
  title: reader.texts.orders,
  language: reader.language,
  columns: exportColumns(reader, companyId),
  pages,
});

/** The orders of the filter, in the list's order. They are read as the file is written. */
export async function orderTable(
  db: Db,
  companyId: string,
  filters: OrderFilters & { format: SpreadsheetFormat },
  reader: Reader,
): Promise<Table<OrderFacts>> {
  if (filters.format === 'xlsx' && (await countOrders(db, companyId, filters)) > MAX_XLSX_ORDERS) {
    throw invalid('format', 'too_many_rows_for_xlsx', { max: MAX_XLSX_ORDERS });
  }
  return tableOf(factPages(db, companyId, filters), companyId, reader);
}

/** Writes the first rows in each format, and scales their length up to all the orders. */
export async function estimateExport(
  db: Db,
  companyId: string,
  filters: OrderFilters,
  reader: Reader,
): Promise<ExportSize> {
  const orders = await countOrders(db, companyId, filters);
  const sample = await findOrders(db, companyId, filters, { count: SAMPLED_ORDERS });
  async function bytesIn(format: SpreadsheetFormat) {
    const { length } = await buffer(spreadsheetOf(format, tableOf([factsIn(sample)], companyId, reader)));
    return Math.round(length * Math.max(1, orders / SAMPLED_ORDERS));
  }
  return { orders, bytes: { csv: await bytesIn('csv'), xlsx: await bytesIn('xlsx') } };
}
