import type { ActivityKind } from '@fruit/domain/activity/kinds';
import type { ActivityDetails } from '@fruit/domain/activity/schema';
import type { Tender } from '@fruit/domain/tenders/schema';
import { notify } from '../activity/notify';
import { findProduct } from '../catalog/queries';
import type { Tx } from '../platform/transaction';

export function announce(tx: Tx, { id, buyerCompanyId }: Tender, supplierIds: string[]): void {
  tx.emit([buyerCompanyId, ...supplierIds], 'tender:updated', { id });
}

/** What any invitee may read: never a price. */
export const detailsOf = async (tx: Tx, tender: Tender): Promise<ActivityDetails> => ({
  partnerName: tender.buyerName,
  productNames: (await findProduct(tx.db, tender.productId))?.names,
  packages: tender.packages,
  deliveryDate: tender.deliveryFrom,
});

export async function notifySuppliers(
  tx: Tx,
  tender: Tender,
  supplierIds: string[],
  kind: ActivityKind,
  extra?: Partial<ActivityDetails>,
): Promise<void> {
  const details = { ...(await detailsOf(tx, tender)), ...extra };
  for (const companyId of supplierIds)
    await notify(tx, { companyId, side: 'supplier', kind, subjectId: tender.id, details });
}
