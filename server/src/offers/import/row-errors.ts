import { messageOf, type Issue } from '@fruit/domain/errors/codes';
import type { ImportColumn } from '@fruit/domain/imports/columns';
import type { ImportError } from '@fruit/domain/imports/schema';
import { MAX_LABEL_LENGTH } from '@fruit/domain/limits';

export const rowError = (row: number, column: ImportColumn | null, issue: Issue, value?: string): ImportError => ({
  row,
  column,
  message: messageOf(issue),
  value: value?.slice(0, MAX_LABEL_LENGTH),
  ...issue,
});

export const fieldOf = (column: ImportColumn) => (column === 'product' ? 'productId' : column);
