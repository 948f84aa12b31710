import type { Side } from '@fruit/domain/accounts/roles';
import { ACTIVITY_KINDS, type ActivityKind } from '@fruit/domain/activity/kinds';
import type { ActivityDetails } from '@fruit/domain/activity/schema';
import { sql } from 'kysely';
import { prepareInsert } from '../platform/database/prepared';
import type { ActivityRow } from '../platform/database/tables/activity';
import { newId } from '../platform/ids';
import { toJsonText } from '../platform/json-text';
import type { Tx } from '../platform/transaction';

export interface Notification {
  companyId: string;
  /** The side on which the notified company stands in this matter. */
  side: Side;
  kind: ActivityKind;
  subjectId: string;
  details: ActivityDetails;
}

const insertActivity = prepareInsert((db, row: ActivityRow) => db.insertInto('activities').values(row));

/** Puts an item in a company's inbox. Its mail is written later, so that an order waits for one insert only. */
export async function notify(tx: Tx, { companyId, side, kind, subjectId, details }: Notification): Promise<void> {
  // A conversation takes one line of the inbox: its latest message.
  if (kind === 'messageReceived') {
    await tx.db
      .deleteFrom('activities')
      .where('kind', '=', sql.lit(kind))
      .where('subject_id', '=', subjectId)
      .where('company_id', '=', companyId)
      .execute();
  }
  const id = newId();
  await insertActivity(tx.db, {
    id,
    company_id: companyId,
    side,
    kind,
    subject_id: subjectId,
    details: toJsonText(details),
    mail_pending: ACTIVITY_KINDS[kind].mailed ? 1 : 0,
    created_at: tx.now,
  });
  tx.emit([companyId], 'activity:new', { id });
}
