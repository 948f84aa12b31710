import type { CompanyLink, DirectoryEntry } from '@fruit/domain/partners/directory';
import type { Db } from '../platform/database/types';
import { randomCode } from '../platform/ids';
import { notFound } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { readEntry } from './directory.queries';

// Short enough for a coarse QR code, with no letters that look alike when read from paper.
const newCode = () => randomCode('abcdefghjkmnpqrstuvwxyz23456789', 14);

/** A company's link is made when it is first asked for. */
export async function issueCompanyLink(tx: Tx, companyId: string, { replace = false } = {}): Promise<CompanyLink> {
  const { code } = await tx.db
    .insertInto('company_links')
    .values({ company_id: companyId, code: newCode() })
    .onConflict((existing) =>
      existing
        .column('company_id')
        .doUpdateSet((row) => ({ code: row.ref(replace ? 'excluded.code' : 'company_links.code') })),
    )
    .returning('code')
    .executeTakeFirstOrThrow();
  return { code, url: `${tx.services.publicUrl()}/connect/${code}` };
}

export async function findCompanyBehind(db: Db, viewerId: string, code: string): Promise<DirectoryEntry> {
  const link = await db
    .selectFrom('company_links')
    .select('company_id')
    .where('code', '=', code.toLowerCase())
    .executeTakeFirst();
  if (!link) throw notFound('unknown_company_link');
  return readEntry(db, viewerId, link.company_id);
}
