import { toGrams, toHundredths } from '@fruit/domain/money';
import { tenderIssues, type TenderChanges, type TenderInput } from '@fruit/domain/tenders/input';
import type { Tender } from '@fruit/domain/tenders/schema';
import { isSettled } from '@fruit/domain/tenders/status';
import { findProduct } from '../catalog/queries';
import type { Actor } from '../platform/callers';
import { newId } from '../platform/ids';
import { conflict, refuseIfAny } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { lockAs, readAs } from './access';
import { announce, notifySuppliers } from './news';
import { findLinkedSupplierIds } from './queries';

async function checkTender(tx: Tx, actor: Actor, input: TenderInput): Promise<void> {
  const issues = tenderIssues(input, { now: tx.now, timeZone: actor.timeZone });
  if (!(await findProduct(tx.db, input.productId))) issues.productId = { code: 'unknown_product' };
  const linked = await findLinkedSupplierIds(tx.db, actor.companyId);
  if (input.invitedSupplierIds.some((id) => !linked.has(id)))
    issues.invitedSupplierIds = { code: 'invitee_not_linked' };
  refuseIfAny(issues);
}

/** Writes a new tender or a draft's new content, and invites the suppliers if it is now open. */
export async function saveTender(tx: Tx, actor: Actor, input: TenderInput, id = newId()): Promise<Tender> {
  await checkTender(tx, actor, input);
  const isLaunch = input.status === 'open';
  const columns = {
    product_id: input.productId,
    caliber: input.caliber ?? '',
    packaging: input.packaging ?? '',
    packages: input.packages,
    net_weight_grams: input.netWeightKg ? toGrams(input.netWeightKg) : null,
    delivery_from: input.deliveryFrom,
    delivery_to: input.deliveryTo,
    deadline: Date.parse(input.deadline),
    target_price: input.targetPrice ? toHundredths(input.targetPrice) : null,
    status: input.status,
    launched_at: isLaunch ? tx.now : null,
  };
  await tx.db
    .insertInto('tenders')
    .values({ id, buyer_company_id: actor.companyId, currency: actor.currency, ...columns })
    .onConflict((clash) => clash.column('id').doUpdateSet(columns))
    .execute();
  await tx.db.deleteFrom('tender_invitees').where('tender_id', '=', id).execute();
  const invitees = [...new Set(input.invitedSupplierIds)].map((supplierId) => ({
    tender_id: id,
    supplier_company_id: supplierId,
  }));
  if (invitees.length > 0) await tx.db.insertInto('tender_invitees').values(invitees).execute();

  const tender = await readAs(tx, 'buyer', actor, id);
  const invited = isLaunch ? tender.invitedSupplierIds : [];
  announce(tx, tender, invited);
  await notifySuppliers(tx, tender, invited, 'tenderInvitation', { deadline: tender.deadline });
  return tender;
}

async function cancel(tx: Tx, tender: Tender): Promise<Tender> {
  if (isSettled(tender.status)) throw conflict('tender_settled');
  await tx.db.updateTable('tenders').set({ status: 'cancelled' }).where('id', '=', tender.id).execute();
  const invited = tender.status === 'draft' ? [] : tender.invitedSupplierIds;
  announce(tx, tender, invited);
  await notifySuppliers(tx, tender, invited, 'tenderCancelled');
  return { ...tender, status: 'cancelled' };
}

export async function changeTender(
  tx: Tx,
  actor: Actor,
  id: string,
  { status = 'draft', ...fields }: TenderChanges,
): Promise<Tender> {
  const tender = await lockAs(tx, 'buyer', actor, id);
  if (status === 'cancelled') return cancel(tx, tender);
  if (tender.status !== 'draft') throw conflict('tender_not_draft');
  return saveTender(tx, actor, { ...tender, ...fields, status }, id);
}

/** Its links end with it, so no supplier is left to tell. */
export async function cancelTendersOfCompany(tx: Tx, companyId: string): Promise<void> {
  await tx.db
    .updateTable('tenders')
    .set({ status: 'cancelled' })
    .where('buyer_company_id', '=', companyId)
    .where('status', 'in', ['draft', 'open', 'closed'])
    .execute();
}
