import type { Role } from '@fruit/domain/accounts/roles';
import { MAX_LABEL_LENGTH } from '@fruit/domain/limits';
import type { MemberRow } from '../platform/database/tables/accounts';
import { newId } from '../platform/ids';
import { conflict } from '../platform/refusals';
import type { Tx } from '../platform/transaction';

interface NewMember {
  companyId: string;
  email: string;
  role: Role;
  displayName?: string;
}

/** The person's sessions and sockets become that company's. */
export async function addMember(tx: Tx, { companyId, email, role, displayName }: NewMember): Promise<MemberRow> {
  const member = await tx.db
    .insertInto('members')
    .values({
      id: newId(),
      company_id: companyId,
      email,
      role,
      display_name: displayName || email.replace(/@.*/, '').slice(0, MAX_LABEL_LENGTH),
      active: 1,
    })
    .onConflict((existing) => existing.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!member) throw conflict('already_in_company');
  tx.afterCommit(() => tx.services.realtime.recheckPerson(email));
  return member;
}
