/** A workbook's distinct texts stay in memory until it is written. CSV has no limit. */
export const MAX_XLSX_ORDERS = 200_000;
