import { DAY_MS, HOUR_MS } from '@fruit/domain/dates';
import type { Language } from '@fruit/domain/languages';
import type { Authenticate, Person } from '../platform/callers';
import { digestOf, newSecret } from '../platform/ids';
import type { Services } from '../platform/services';
import type { Tx } from '../platform/transaction';
import { sessionLoader } from './sessions.queries';

const IDLE_LIMIT_MS = 30 * DAY_MS;
// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = HOUR_MS;

export function authenticator({ db, clock }: Pick<Services, 'db' | 'clock'>): Authenticate {
  const sessions = sessionLoader(db);
  return async (token, { keepAlive } = { keepAlive: true }) => {
    const sessionId = digestOf(token);
    const now = clock.now();
    const row = await sessions.load(sessionId);
    if (!row || now - row.last_used_at >= IDLE_LIMIT_MS) return undefined;
    if (keepAlive && now - row.last_used_at >= USE_NOTED_EVERY_MS) {
      await db.updateTable('sessions').set({ last_used_at: now }).where('id', '=', sessionId).execute();
    }
    const {
      email,
      language,
      uid,
      company_id: companyId,
      role,
      display_name: displayName,
      currency,
      time_zone: timeZone,
    } = row;
    const isMember = uid !== null && companyId !== null && role && displayName !== null && currency && timeZone;
    const actor = isMember ? { uid, companyId, role, displayName, email, language, currency, timeZone } : undefined;
    return { sessionId, email, language, actor };
  };
}

/** Gives the token, of which only a digest is kept. */
export async function startSession(tx: Tx, email: string, language?: Language): Promise<string> {
  await tx.db
    .insertInto('people')
    .values({ email, language: language ?? 'en', mail_notifications: 1 })
    .onConflict((known) => (language ? known.column('email').doUpdateSet({ language }) : known.doNothing()))
    .execute();
  const token = newSecret();
  await tx.db
    .insertInto('sessions')
    .values({ id: digestOf(token), email, last_used_at: tx.now })
    .execute();
  return token;
}

/** Ends one session, or without `sessionId` all of the person's, and closes their sockets. */
export async function endSessions(
  tx: Tx,
  { email, sessionId }: Pick<Person, 'email'> & Partial<Person>,
): Promise<void> {
  const sessions = tx.db.deleteFrom('sessions').where('email', '=', email);
  await (sessionId ? sessions.where('id', '=', sessionId) : sessions).execute();
  tx.afterCommit(() => tx.services.realtime.recheckPerson(email));
}

export const forgetIdleSessions = ({ db, clock }: Services) =>
  db
    .deleteFrom('sessions')
    .where('last_used_at', '<=', clock.now() - IDLE_LIMIT_MS)
    .execute();
