import { z } from 'zod';

/** A workbook's distinct texts stay in memory until it is written. CSV has no limit. */
export const MAX_XLSX_ORDERS = 200_000;

/** An export is sent while it is written, so its length is not known. `bytes` is an estimate, from the first rows. */
export const exportSize = z.object({ orders: z.number(), bytes: z.object({ csv: z.number(), xlsx: z.number() }) });
export type ExportSize = z.infer<typeof exportSize>;
