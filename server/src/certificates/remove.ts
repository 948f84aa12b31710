import { found } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { certificateRemoved } from './signals';

/** Takes it off the lists and the offers. It is kept only if a past order names it. */
export async function removeCertificate(tx: Tx, supplierCompanyId: string, certificateId: string): Promise<void> {
  found(
    await tx.db
      .updateTable('certificates')
      .set({ removed_at: tx.now })
      .where('id', '=', certificateId)
      .where('supplier_company_id', '=', supplierCompanyId)
      .where('removed_at', 'is', null)
      .returning('id')
      .executeTakeFirst(),
  );
  await tx.raise(certificateRemoved, { supplierCompanyId, certificateId });
  // Asked last: taking it off the offers has waited for the orders that were under way.
  const grants = tx.db.selectFrom('certificate_grants').select('certificate_id');
  if (await grants.where('certificate_id', '=', certificateId).limit(1).executeTakeFirst()) return;
  await tx.db.deleteFrom('certificate_files').where('id', '=', certificateId).execute();
  await tx.db.deleteFrom('certificates').where('id', '=', certificateId).execute();
}
