import { hash } from 'node:crypto';
import { CERTIFICATE_MIME_TYPES, MAX_CERTIFICATES_PER_COMPANY } from '@fruit/domain/certificates/rules';
import type { Certificate, CertificateInput } from '@fruit/domain/certificates/schema';
import type { CertificateRow } from '../platform/database/tables/certificates';
import { claimId, type Attempt } from '../platform/idempotency';
import { conflict, found, invalid, refusal } from '../platform/refusals';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { countCertificates, findReadableCertificate, presentCertificate } from './queries';

/** The content decides, not the name or the type that the sender states. */
async function acceptedMimeOf(bytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  const detected = await fileTypeFromBuffer(bytes.subarray(0, 64));
  const mime = CERTIFICATE_MIME_TYPES.find((accepted) => accepted === detected?.mime);
  if (!mime) throw refusal(415, 'certificate_file_type', { field: 'file' });
  return mime;
}

export async function uploadCertificate(
  services: Services,
  attempt: Attempt,
  input: CertificateInput,
  content: Buffer,
): Promise<Certificate> {
  const { companyId } = attempt;
  const mime = await acceptedMimeOf(content);
  const body = [input, hash('sha256', content)];

  return transact(services, async (tx) => {
    const { db } = tx;
    const { id, isRepeat } = await claimId(tx, { ...attempt, body });
    if (isRepeat) return presentCertificate(found(await findReadableCertificate(db, companyId, id)));
    if (
      input.productId &&
      !(await db.selectFrom('products').select('id').where('id', '=', input.productId).executeTakeFirst())
    ) {
      throw invalid('productId', 'unknown_product');
    }
    if ((await countCertificates(db, companyId)) >= MAX_CERTIFICATES_PER_COMPANY) {
      throw conflict('too_many_certificates', { params: { max: MAX_CERTIFICATES_PER_COMPANY } });
    }
    const row: CertificateRow = {
      id,
      supplier_company_id: companyId,
      type: input.type,
      title: input.title,
      product_id: input.productId ?? null,
      mime,
      expires_on: input.expiresAt ?? null,
      uploaded_at: tx.now,
      removed_at: null,
    };
    await db.insertInto('certificates').values(row).execute();
    await db.insertInto('certificate_files').values({ id, content }).execute();
    return presentCertificate(row);
  });
}
