import type { Side } from '@fruit/domain/accounts/roles';
import { NO_TERMS } from '@fruit/domain/partners/delivery';
import { toBasisPoints, type Terms, type TermsInput } from '@fruit/domain/partners/terms';
import type { Actor } from '../platform/callers';
import { fromJsonText, toJsonText } from '../platform/json-text';
import { forbidden } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { changeLink, tellPartner } from './link-changes';
import { lockLinksOf, lockOwnLink } from './link.queries';

/** Equal terms give equal text, however they were written. */
const visibleTerms = (input: TermsInput): Terms => ({
  incoterm: input.incoterm ?? null,
  place: input.place || null,
  paymentDays: input.paymentDays ?? null,
  deliveryWeekdays: input.deliveryWeekdays?.length ? [...new Set(input.deliveryWeekdays)].sort() : null,
  cutoffTime: input.cutoffTime ?? null,
  minimumPackages: input.minimumPackages ?? null,
});

/** The percentage that a company on this side gave, if any. Only a supplier may give one. */
export function adjustmentBy(side: Side, percent: number | null | undefined): number | null {
  if (typeof percent !== 'number') return null;
  if (side !== 'supplier') throw forbidden();
  return toBasisPoints(percent);
}

/** An absent term stays as it is, and null removes one. */
export async function changeTerms(tx: Tx, actor: Actor, id: string, changes: TermsInput): Promise<void> {
  const before = await lockOwnLink(tx.db, actor.companyId, id);
  if (before.supplier_company_id !== actor.companyId) throw forbidden();
  const terms = visibleTerms({ ...fromJsonText(before.terms), ...changes });
  const text = toJsonText(terms);
  const percent = changes.priceAdjustmentPercent;
  const adjustment = {
    adjustment_basis_points: percent === undefined ? before.adjustment_basis_points : toBasisPoints(percent ?? 0),
  };

  if (text !== before.terms) {
    const link = await changeLink(tx, before, {
      ...adjustment,
      terms: text,
      incoterm: terms.incoterm,
      terms_version: before.terms_version + 1,
    });
    if (link.status === 'active') await tellPartner(tx, link, 'supplier', 'termsChanged');
  } else if (adjustment.adjustment_basis_points !== before.adjustment_basis_points) {
    // To the buyer this is only a change of prices.
    await changeLink(tx, before, adjustment);
  }
}

export const replaceTerms = (tx: Tx, actor: Actor, id: string, input: TermsInput): Promise<void> =>
  changeTerms(tx, actor, id, { ...NO_TERMS, priceAdjustmentPercent: null, ...input });

/** An order copies both companies' identities, so a change of either is a change of terms. */
export async function renewTermsOf(tx: Tx, companyId: string): Promise<void> {
  for (const link of await lockLinksOf(tx.db, companyId))
    await changeLink(tx, link, { terms_version: link.terms_version + 1 });
}
