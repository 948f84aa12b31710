import type { FieldIssues, Issue } from '@fruit/domain/errors/codes';
import { offerChanges, type OfferChanges } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { checkInput } from '@fruit/domain/validation';
import { withNumbers } from './form-input';

export const GRID_COLUMNS = ['pricePerPackage', 'availablePackages'] as const;
export type GridColumn = (typeof GRID_COLUMNS)[number];

/** What was typed in one row. A blank cell changes nothing. */
export interface RowDraft extends Partial<Record<GridColumn, string>> {
  /** The stock on screen when a new one was typed. */
  seenStock?: number;
  issues?: Partial<Record<GridColumn, Issue>>;
}

export function readDraft(draft: RowDraft, offer: OwnOffer): { changes: OfferChanges; issues: FieldIssues } {
  const typed = withNumbers(
    { pricePerPackage: draft.pricePerPackage, availablePackages: draft.availablePackages },
    GRID_COLUMNS,
    undefined,
  );
  const { data = {}, issues } = checkInput(offerChanges, typed.input);
  const changes: OfferChanges = {};
  // The same price typed again is sent too: it tells buyers that the price is today's.
  if (data.pricePerPackage) changes.pricePerPackage = data.pricePerPackage;
  if (data.availablePackages !== undefined && data.availablePackages !== offer.availablePackages) {
    changes.availablePackages = data.availablePackages;
    changes.expectedAvailablePackages = draft.seenStock;
  }
  return { changes, issues: { ...issues, ...typed.issues } };
}

/** Sorts a refused batch's issues, named `changes.<index>.<field>`, by offer. */
export function issuesByOffer(fieldIssues: FieldIssues, sentIds: string[]): Map<string, RowDraft['issues']> {
  const byOffer = new Map<string, RowDraft['issues']>();
  for (const [path, issue] of Object.entries(fieldIssues)) {
    const [, index, name = ''] = path.split('.');
    const id = sentIds[Number(index)];
    const column = /availablePackages/i.test(name) ? 'availablePackages' : 'pricePerPackage';
    if (id) byOffer.set(id, { ...byOffer.get(id), [column]: issue });
  }
  return byOffer;
}
