import type { Parties } from '@fruit/domain/accounts/roles';
import { prepare } from '../platform/database/prepared';
import type { LinkRow } from '../platform/database/tables/partners';
import type { Db } from '../platform/database/types';

const selectAndHoldActiveLink = prepare((db, { buyerCompanyId, supplierCompanyId }: Parties) =>
  db
    .selectFrom('partner_links')
    .selectAll()
    .where('buyer_company_id', '=', buyerCompanyId)
    .where('supplier_company_id', '=', supplierCompanyId)
    .where('status', '=', 'active')
    .forShare(),
);

/** The link can neither end nor change its terms until the transaction is over. */
export const holdActiveLink = async (db: Db, parties: Parties): Promise<LinkRow | undefined> =>
  (await selectAndHoldActiveLink(db, parties))[0];
