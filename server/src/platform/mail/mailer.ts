import { HOUR_MS, MINUTE_MS } from '@fruit/domain/dates';
import { batchesOf } from '../batches';
import type { QueuedMailRow } from '../database/tables/platform';
import { newId } from '../ids';
import type { Services } from '../services';
import type { Tx } from '../transaction';
import { createMailTransport, type Mail } from './transport';

const POLL_MS = 1000;
const MAILS_PER_POLL = 25;
// With the waits below, a mail is tried for about three days.
const MAX_ATTEMPTS = 80;
const waitAfter = (attempts: number) => Math.min(HOUR_MS, MINUTE_MS * 2 ** attempts);

export interface Mailer {
  /** For what must never rest in the database. Rejects if the mail was not taken. */
  sendNow(mail: Mail): Promise<unknown>;
  /** Sends after the commit, and tries again on failure. */
  queue(tx: Tx, mails: Mail[]): Promise<void>;
}

export function createMailer({
  config,
  db,
  clock,
  jobs,
  log,
}: Pick<Services, 'config' | 'db' | 'clock' | 'jobs' | 'log'>): Mailer {
  const send = createMailTransport(config);

  /** False if the mail server did not take it. */
  async function deliver({ id, attempts, recipient, subject, body }: QueuedMailRow): Promise<boolean> {
    // Scheduling the next try first both claims the mail from other processes and survives a crash.
    const claimed = await db
      .updateTable('queued_mail')
      .set({ attempts: attempts + 1, next_attempt_at: clock.now() + waitAfter(attempts) })
      .where('id', '=', id)
      .where('attempts', '=', attempts)
      .returning('id')
      .executeTakeFirst();
    if (!claimed) return true;
    try {
      await send({ to: recipient, subject, text: body });
    } catch (error) {
      const givesUp = attempts + 1 >= MAX_ATTEMPTS;
      log.warn({ mailId: id, givesUp, reason: String(error) }, 'mail not sent');
      if (!givesUp) return false;
    }
    await db.deleteFrom('queued_mail').where('id', '=', id).execute();
    return true;
  }

  jobs.every('send mail', POLL_MS, async () => {
    const due = await db
      .selectFrom('queued_mail')
      .selectAll()
      .where('next_attempt_at', '<=', clock.now())
      .orderBy('next_attempt_at')
      .limit(MAILS_PER_POLL)
      .execute();
    for (const few of batchesOf(due, 5)) {
      // Shutdown waits for this run, so a mail server that only times out gets no second batch.
      if (!(await Promise.all(few.map(deliver))).includes(true)) return;
    }
  });

  return {
    sendNow: send,
    async queue(tx, mails) {
      for (const batch of batchesOf(mails)) {
        const rows = batch.map(({ to, subject, text }) => ({
          id: newId(),
          recipient: to,
          subject,
          body: text,
          attempts: 0,
          next_attempt_at: tx.now,
        }));
        await tx.db.insertInto('queued_mail').values(rows).execute();
      }
    },
  };
}
