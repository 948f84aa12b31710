import { otherSide, type Side } from '@fruit/domain/accounts/roles';
import type { ActivityKind } from '@fruit/domain/activity/kinds';
import { notify } from '../activity/notify';
import { getCompany } from '../companies/queries';
import type { LinkRow } from '../platform/database/tables/partners';
import type { Tx } from '../platform/transaction';
import { companyOn } from './link.queries';
import { linkChanged, linkEnded } from './signals';

/** The one way in which a link changes. The caller holds the lock on `before`. */
export async function changeLink(tx: Tx, before: LinkRow, changes: Partial<LinkRow>): Promise<LinkRow> {
  const columns = { ...changes, version: before.version + 1 };
  await tx.db.updateTable('partner_links').set(columns).where('id', '=', before.id).execute();
  const link = { ...before, ...columns };
  const wasActive = before.status === 'active';
  if (wasActive && link.status !== 'active') await tx.raise(linkEnded, link);
  await tx.raise(linkChanged, { link, wasActive });
  tx.emit([link.buyer_company_id, link.supplier_company_id], 'link:updated', { id: link.id });
  return link;
}

/** Tells the other company what the one on side `from` did. */
export async function tellPartner(tx: Tx, link: LinkRow, from: Side, kind: ActivityKind, text?: string): Promise<void> {
  const author = await getCompany(tx.db, companyOn(link, from));
  const side = otherSide(from);
  await notify(tx, {
    companyId: companyOn(link, side),
    side,
    kind,
    subjectId: author.id,
    details: { partnerName: author.name, text },
  });
}
