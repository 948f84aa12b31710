import { z } from 'zod';
import { ERROR_MESSAGES, type ErrorCode } from '../errors/codes';
import * as field from '../fields';
import { SPREADSHEET_FORMATS } from '../files';
import { IMPORT_COLUMNS } from './columns';

const flag = z.stringbool().default(false);

export const importOptions = z.object({
  dryRun: flag.describe('Answer with the preview and write nothing'),
  restock: flag.describe('Raise stock even where packages were ordered since it was last set'),
  skipInvalid: flag.describe('Write the good rows even if others have errors'),
  language: field.language.optional().describe('Of the names quoted in errors; by default the member’s'),
});
export type ImportOptions = z.output<typeof importOptions>;

export const priceListQuery = z.object({
  format: z.enum(SPREADSHEET_FORMATS).default('csv'),
  language: field.language.optional(),
});

const column = z.enum(IMPORT_COLUMNS);

const importError = z.object({
  row: z.number(),
  column: column.nullable().describe('Null when the fault is with the whole row'),
  message: z.string(),
  value: z.string().optional(),
  code: z.enum(Object.keys(ERROR_MESSAGES) as [ErrorCode, ...ErrorCode[]]),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ImportError = z.infer<typeof importError>;

const cellValue = z.union([z.string(), z.number(), z.boolean()]).nullable();

const importChange = z.object({
  row: z.number(),
  action: z.enum(['created', 'updated', 'unchanged']),
  sku: z.string().nullable(),
  productId: z.string(),
  variety: z.string(),
  caliber: z.string(),
  currency: z.string(),
  fields: z.array(z.object({ column, from: cellValue, to: cellValue })),
  priceJump: z.boolean(),
  soldSince: z
    .object({ ordered: z.number(), available: z.number(), listed: z.number() })
    .optional()
    .describe('The row would raise a stock from which packages were ordered; only `restock` lets it'),
  statusNote: z.enum(['revived', 'staysPaused', 'staysDraft']).optional(),
});
export type ImportChange = z.infer<typeof importChange>;

export const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(importError),
  written: z.boolean(),
  changes: z.array(importChange).describe('The rows that create or change an offer, or that deserve a remark'),
  ignored: z.object({ columns: z.array(z.string()), rows: z.array(z.number()), sheets: z.array(z.string()) }),
});
export type ImportResult = z.infer<typeof importResult>;
