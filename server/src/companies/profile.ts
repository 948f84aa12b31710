import type { Company, CompanyChanges, CompanyInput } from '@fruit/domain/accounts/company';
import { fold } from '@fruit/domain/text';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import { newId } from '../platform/ids';
import { conflict } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { updatePreferences } from './me';
import { addMember } from './membership';
import { getCompany, hasOrders, presentCompany, presentIdentity } from './queries';
import { companyClosing, companyIdentityChanged } from './signals';

export const companyColumns = ({ name, city = '', vatNumber = '', ...rest }: CompanyInput) => ({
  name,
  name_key: fold(name),
  search_key: fold(`${name} ${city} ${vatNumber}`),
  type: rest.type,
  country: rest.country,
  city,
  address: rest.address ?? '',
  vat_number: vatNumber,
  currency: rest.currency,
  preferred_unit: rest.preferredUnit,
  time_zone: rest.timeZone ?? 'UTC',
});

export async function createCompany(tx: Tx, email: string, input: CompanyInput): Promise<Company> {
  const row = { id: newId(), ...companyColumns(input), created_at: tx.now, closed_at: null };
  await tx.db.insertInto('companies').values(row).execute();
  await addMember(tx, { companyId: row.id, email, role: 'admin', displayName: input.displayName });
  return presentCompany(row);
}

export async function updateCompany(tx: Tx, actor: Actor, changes: CompanyChanges): Promise<Company> {
  const { companyId } = actor;
  await lockRow(tx.db, 'companies', companyId);
  const before = await getCompany(tx.db, companyId);
  const columns = companyColumns({ ...presentCompany(before), ...changes });
  await tx.db.updateTable('companies').set(columns).where('id', '=', companyId).execute();
  if (changes.displayName)
    await updatePreferences(tx, { email: actor.email, actor }, { displayName: changes.displayName });

  const after = { ...before, ...columns };
  const isSameToPartners =
    JSON.stringify(presentIdentity(before)) === JSON.stringify(presentIdentity(after)) &&
    before.time_zone === after.time_zone;
  if (!isSameToPartners) await tx.raise(companyIdentityChanged, { companyId });
  tx.emit([companyId], 'company:updated', { id: companyId });
  return presentCompany(after);
}

/** Frees its sole member, who stays signed in, to join another company. */
export async function closeCompany(tx: Tx, { companyId, email }: Actor): Promise<void> {
  await lockRow(tx.db, 'companies', companyId);
  // Ending the links first waits for any order that is being placed.
  await tx.raise(companyClosing, { companyId });
  const members = await tx.db
    .updateTable('members')
    .set({ active: 0 })
    .where('company_id', '=', companyId)
    .where('active', '=', 1)
    .returning('id')
    .execute();
  if (members.length > 1 || (await hasOrders(tx.db, companyId))) throw conflict('company_not_closable');
  await tx.db.updateTable('companies').set({ closed_at: tx.now }).where('id', '=', companyId).execute();
  tx.emit([companyId], 'company:updated', { id: companyId });
  tx.afterCommit(() => tx.services.realtime.recheckPerson(email));
}
