import type { Me, PreferenceChanges } from '@fruit/domain/accounts/session';
import { findMembership, findPerson } from '../auth/account.queries';
import type { Person } from '../platform/callers';
import { found } from '../platform/refusals';
import type { Services } from '../platform/services';
import type { Tx } from '../platform/transaction';
import { findReceivedInvitations, getCompany, presentCompany } from './queries';

export async function describeMe({ db, clock, config }: Services, email: string): Promise<Me> {
  const person = found(await findPerson(db, email));
  const { member, invites } = await findMembership(db, email);
  return {
    email,
    language: person.language,
    mailNotifications: person.mail_notifications === 1,
    mailIsSent: config.smtp !== undefined,
    member,
    company: member && presentCompany(await getCompany(db, member.companyId)),
    invites,
    partnerInvitations: await findReceivedInvitations(db, email, clock.now()),
  };
}

export async function updatePreferences(
  tx: Tx,
  { email, actor }: Pick<Person, 'email' | 'actor'>,
  { language, mailNotifications, displayName }: PreferenceChanges,
): Promise<void> {
  const person = tx.db.updateTable('people').where('email', '=', email);
  if (language) await person.set({ language }).execute();
  if (mailNotifications !== undefined) await person.set({ mail_notifications: mailNotifications ? 1 : 0 }).execute();
  if (displayName && actor) {
    await tx.db.updateTable('members').set({ display_name: displayName }).where('id', '=', actor.uid).execute();
    tx.emit([actor.companyId], 'company:updated', { id: actor.companyId });
  }
}
