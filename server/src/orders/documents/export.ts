import type { SpreadsheetFormat } from '@fruit/domain/files';
import { MAX_XLSX_ORDERS } from '@fruit/domain/orders/documents';
import type { OrderFilters } from '@fruit/domain/orders/history';
import type { Db } from '../../platform/database/types';
import { invalid } from '../../platform/refusals';
import type { Table } from '../../platform/spreadsheets/table';
import { countOrders, orderPages } from '../history/list.queries';
import { presentOrder, type PresentedOrderRow } from '../present';
import { exportColumns } from './export-columns';
import { factsOf, type OrderFacts } from './facts';
import type { Reader } from './reader';

/** One order at a time: a page of parsed orders would live long enough to pile up as garbage in the old heap. */
function* factsIn(rows: PresentedOrderRow[]) {
  for (const row of rows) yield factsOf(presentOrder(row));
}

async function* factPages(db: Db, companyId: string, filters: OrderFilters) {
  for await (const rows of orderPages(db, companyId, filters)) yield factsIn(rows);
}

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
  return {
    title: reader.texts.orders,
    language: reader.language,
    columns: exportColumns(reader, companyId),
    pages: factPages(db, companyId, filters),
  };
}
