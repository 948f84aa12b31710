import type { CodeSent } from '@fruit/domain/accounts/session';
import { DAY_MS, MINUTE_MS } from '@fruit/domain/dates';
import type { ErrorCode } from '@fruit/domain/errors/codes';
import type { Language } from '@fruit/domain/languages';
import { digestOf, randomCode } from '../platform/ids';
import { refusal } from '../platform/refusals';
import type { Services } from '../platform/services';
import { transact, type Tx } from '../platform/transaction';
import { codeMail } from './code-mail';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const SHORT_CODE_DIGITS = 6;
const LONG_CODE_DIGITS = 20;
const MAX_WRONG_TRIES_A_DAY = 10;
const MAX_LIVE_CODES = 5;

const digestOfCode = (email: string, code: string) => digestOf(`${email} ${code}`);

/** Reads an address's wrong tries of the day. The upsert locks its row, so that tries made at once are all counted. */
async function lockGuard({ db, now }: Tx, email: string) {
  const guard = await db
    .insertInto('sign_in_guards')
    .values({ id: email, wrong_tries: 0, counting_since: now })
    .onConflict((known) => known.column('id').doUpdateSet({ id: email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const isCurrent = guard.wrong_tries > 0 && now - guard.counting_since < DAY_MS;
  const wrongTries = isCurrent ? guard.wrong_tries : 0;
  return { wrongTries, since: isCurrent ? guard.counting_since : now, longOnly: wrongTries >= MAX_WRONG_TRIES_A_DAY };
}

async function issueCode(tx: Tx, email: string): Promise<string> {
  const { longOnly } = await lockGuard(tx, email);
  const isLong = longOnly ? 1 : 0;
  const live = await tx.db
    .selectFrom('sign_in_codes')
    .select('digest')
    .where('email', '=', email)
    .where('is_long', '=', isLong)
    .where('expires_at', '>', tx.now)
    .execute();
  if (live.length >= MAX_LIVE_CODES) throw refusal(429, 'too_many_codes');
  const code = randomCode('0123456789', longOnly ? LONG_CODE_DIGITS : SHORT_CODE_DIGITS);
  await tx.db
    .insertInto('sign_in_codes')
    .values({ email, digest: digestOfCode(email, code), is_long: isLong, expires_at: tx.now + CODE_LIFE_MS })
    .execute();
  return code;
}

export async function mailCode(services: Services, email: string, language: Language): Promise<CodeSent> {
  const code = await transact(services, (tx) => issueCode(tx, email));
  try {
    await services.mailer.sendNow(codeMail(email, code, language));
  } catch (error) {
    services.log.warn({ reason: String(error) }, 'sign-in code not sent');
    await services.db
      .deleteFrom('sign_in_codes')
      .where('email', '=', email)
      .where('digest', '=', digestOfCode(email, code))
      .execute();
    throw refusal(503, 'mail_not_sent');
  }
  const mailIsSent = services.config.smtp !== undefined;
  // Beside the log, which is often shipped elsewhere and holds no secret.
  if (!mailIsSent && services.config.logLevel !== 'silent')
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  return { mailIsSent };
}

/** Returns the failure instead of throwing it, since the count of wrong tries must be committed. */
export async function redeemCode(tx: Tx, email: string, code: string): Promise<ErrorCode | undefined> {
  const { wrongTries, since, longOnly } = await lockGuard(tx, email);
  if (longOnly && code.length !== LONG_CODE_DIGITS) return 'short_codes_stopped';
  const redeemed = await tx.db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('digest', '=', digestOfCode(email, code))
    .where('expires_at', '>', tx.now)
    .returning('digest')
    .executeTakeFirst();
  if (redeemed) return undefined;
  await tx.db
    .updateTable('sign_in_guards')
    .set({ wrong_tries: wrongTries + 1, counting_since: since })
    .where('id', '=', email)
    .execute();
  return 'wrong_code';
}

export async function forgetOldCodes({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', clock.now()).execute();
  await db
    .deleteFrom('sign_in_guards')
    .where('counting_since', '<=', clock.now() - DAY_MS)
    .execute();
}
