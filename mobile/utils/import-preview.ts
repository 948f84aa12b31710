import type { ImportChange, ImportError, ImportResult } from '@fruit/domain/imports/schema';

export type PreviewLine = { key: string; error: ImportError } | { key: string; change: ImportChange };

const needsALook = ({ priceJump, soldSince, statusNote }: ImportChange) =>
  priceJump || soldSince !== undefined || statusNote === 'staysPaused' || statusNote === 'staysDraft';

/** The preview's lists that have something in them, the most urgent first. */
export function previewGroups({ errors, changes }: ImportResult) {
  const linesOf = (test: (change: ImportChange) => boolean): PreviewLine[] =>
    changes.filter(test).map((change) => ({ key: `row ${change.row}`, change }));
  const groups = [
    { name: 'errors', lines: errors.map((error, index): PreviewLine => ({ key: `error ${index}`, error })) },
    { name: 'toCheck', lines: linesOf(needsALook) },
    { name: 'updated', lines: linesOf(({ action }) => action === 'updated') },
    { name: 'created', lines: linesOf(({ action }) => action === 'created') },
  ] as const;
  return groups.filter(({ lines }) => lines.length > 0);
}

export const badRowCount = ({ errors }: ImportResult): number => new Set(errors.map(({ row }) => row)).size;

export const goodRowCount = ({ created, updated, unchanged }: ImportResult): number => created + updated + unchanged;
