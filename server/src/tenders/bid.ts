import { toHundredths } from '@fruit/domain/money';
import { bidInputUpTo, type BidInput } from '@fruit/domain/tenders/input';
import type { Bid } from '@fruit/domain/tenders/schema';
import { notify } from '../activity/notify';
import { getCompany } from '../companies/queries';
import { holdActiveLink } from '../partners/active-link.queries';
import type { Actor } from '../platform/callers';
import { newId } from '../platform/ids';
import { conflict, found, parseInput } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { lockAs, readAs } from './access';
import { announce, detailsOf } from './news';
import { presentBid } from './present';

/** A second bid replaces the first under a new id, so that an award of the first cannot take a price it never saw. */
export async function submitBid(tx: Tx, actor: Actor, tenderId: string, input: BidInput): Promise<Bid> {
  const { buyerCompanyId } = await readAs(tx, 'supplier', actor, tenderId);
  found(await holdActiveLink(tx.db, { buyerCompanyId, supplierCompanyId: actor.companyId }));
  const tender = await lockAs(tx, 'supplier', actor, tenderId);
  if (tender.status !== 'open') throw conflict('tender_closed');
  const { pricePerPackage, packages, note = '' } = parseInput(bidInputUpTo(tender.packages), input);

  const key = { tender_id: tenderId, supplier_company_id: actor.companyId };
  const content = { id: newId(), price: toHundredths(pricePerPackage), packages, note, submitted_at: tx.now };
  await tx.db
    .insertInto('bids')
    .values({ ...key, ...content })
    .onConflict((clash) => clash.columns(['tender_id', 'supplier_company_id']).doUpdateSet(content))
    .execute();

  const { name } = await getCompany(tx.db, actor.companyId);
  // The other invitees are not even told that someone has bid.
  announce(tx, tender, [actor.companyId]);
  await notify(tx, {
    companyId: buyerCompanyId,
    side: 'buyer',
    kind: 'bidReceived',
    subjectId: tenderId,
    details: {
      ...(await detailsOf(tx, tender)),
      partnerName: name,
      packages,
      pricePerPackage,
      currency: tender.currency,
    },
  });
  return presentBid({ ...key, ...content, supplier_name: name });
}
