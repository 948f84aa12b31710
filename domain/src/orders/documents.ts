/** A workbook is built in memory; CSV is streamed, and has no limit. */
export const MAX_XLSX_ORDERS = 20_000;
