import { sideOf, type Parties, type Side } from '@fruit/domain/accounts/roles';
import { NO_TERMS } from '@fruit/domain/partners/delivery';
import { LINK_STEPS, standingOf, type LinkStanding, type LinkStatus } from '@fruit/domain/partners/link-status';
import type { LinkRequest } from '@fruit/domain/partners/links';
import { getCompany } from '../companies/queries';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import type { LinkRow } from '../platform/database/tables/partners';
import { newId } from '../platform/ids';
import { toJsonText } from '../platform/json-text';
import { conflict, forbidden, invalid, notFound } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { countApproaches, recordApproaches } from './approaches';
import { changeLink, tellPartner } from './link-changes';
import { companyOn, lockLinkBetween, lockLinksOf, lockOwnLink, sideIn } from './link.queries';

// Further requests still stand in the partner's list, but asking and withdrawing cannot flood their mail.
const ANNOUNCED_REQUESTS_PER_DAY = 3;

const standingIn = (link: LinkRow, side: Side): LinkStanding =>
  standingOf({ status: link.status, requestedSide: link.requested_side }, side);

/** The locked row of a pair of companies, which begins as an ended link. Neither company can close meanwhile. */
export async function openLink(tx: Tx, parties: Parties): Promise<LinkRow> {
  for (const id of [parties.buyerCompanyId, parties.supplierCompanyId].sort()) {
    await lockRow(tx.db, 'companies', id, 'shared');
    if ((await getCompany(tx.db, id)).closed_at !== null) throw notFound();
  }
  await tx.db
    .insertInto('partner_links')
    .values({
      id: newId(),
      buyer_company_id: parties.buyerCompanyId,
      supplier_company_id: parties.supplierCompanyId,
      status: 'ended',
      requested_by: '',
      requested_side: 'buyer',
      adjustment_basis_points: 0,
      terms: toJsonText(NO_TERMS),
      version: 0,
      terms_version: 0,
      updated_at: tx.now,
    })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return lockLinkBetween(tx.db, parties);
}

export const activate = (tx: Tx, link: LinkRow, changes?: Partial<LinkRow>): Promise<LinkRow> =>
  changeLink(tx, link, { ...changes, status: 'active', linked_at: tx.now, updated_at: tx.now });

async function accept(tx: Tx, link: LinkRow, side: Side): Promise<void> {
  await tellPartner(tx, await activate(tx, link), side, 'linkAccepted');
}

async function ask(tx: Tx, actor: Actor, before: LinkRow, message: string | null): Promise<void> {
  const side = sideIn(before, actor.companyId);
  const link = await changeLink(tx, before, {
    status: 'requested',
    requested_by: actor.uid,
    requested_side: side,
    message,
    updated_at: tx.now,
  });
  const earlier = (await countApproaches(tx, actor.companyId, 'request', link.id)).get(link.id) ?? 0;
  if (earlier >= ANNOUNCED_REQUESTS_PER_DAY) return;
  await recordApproaches(tx, actor.companyId, 'request', [link.id]);
  await tellPartner(tx, link, side, 'linkRequested', message ?? undefined);
}

async function close(tx: Tx, before: LinkRow, side: Side, status: 'declined' | 'ended'): Promise<void> {
  const link = await changeLink(tx, before, { status, updated_at: tx.now });
  const standing = standingIn(before, side);
  if (standing !== 'sent') await tellPartner(tx, link, side, standing === 'active' ? 'linkEnded' : 'linkDeclined');
}

/** Gives the link's id. A request that crosses the other company's makes the link active. */
export async function requestLink(tx: Tx, actor: Actor, request: LinkRequest): Promise<string> {
  if (![request.buyerCompanyId, request.supplierCompanyId].includes(actor.companyId)) throw forbidden();
  if (request.buyerCompanyId === request.supplierCompanyId) throw invalid('supplierCompanyId', 'own_company');
  const side = sideOf(request, actor.companyId);
  const link = await openLink(tx, request);
  const standing = standingIn(link, side);
  if (standing === 'active') throw conflict('already_linked');
  if (standing === 'sent') throw conflict('already_requested');
  if (standing === 'incoming') await accept(tx, link, side);
  else await ask(tx, actor, link, request.message || null);
  return link.id;
}

export async function setLinkStatus(tx: Tx, actor: Actor, id: string, status: LinkStatus): Promise<void> {
  const link = await lockOwnLink(tx.db, actor.companyId, id);
  const side = sideIn(link, actor.companyId);
  const standing = standingIn(link, side);
  if (!LINK_STEPS[standing].includes(status)) {
    throw standing === 'sent' && status !== 'requested' ? forbidden('own_request') : conflict('link_moved_on');
  }
  if (status === 'active') await accept(tx, link, side);
  else if (status === 'requested')
    await requestLink(tx, actor, {
      buyerCompanyId: companyOn(link, 'buyer'),
      supplierCompanyId: companyOn(link, 'supplier'),
    });
  else await close(tx, link, side, status);
}

export async function endLinksOf(tx: Tx, companyId: string): Promise<void> {
  for (const link of await lockLinksOf(tx.db, companyId)) {
    if (link.status === 'active' || link.status === 'requested')
      await close(tx, link, sideIn(link, companyId), 'ended');
  }
}
