import { found } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { certificateRemoved } from './signals';

/** Takes it off the lists and the offers. The file stays, since past orders may name it. */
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
}
