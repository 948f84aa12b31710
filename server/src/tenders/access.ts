import type { Side } from '@fruit/domain/accounts/roles';
import type { Tender } from '@fruit/domain/tenders/schema';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import { forbidden } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { getTender } from './queries';

/** The tender as the actor's company sees it. A company on its other side is refused. */
export async function readAs(tx: Tx, side: Side, { companyId }: Pick<Actor, 'companyId'>, id: string): Promise<Tender> {
  const tender = await getTender(tx.db, { companyId, now: tx.now }, id);
  if ((tender.buyerCompanyId === companyId) !== (side === 'buyer')) throw forbidden();
  return tender;
}

/** The same, held against edits, bids and awards until the transaction ends. */
export async function lockAs(tx: Tx, side: Side, actor: Pick<Actor, 'companyId'>, id: string): Promise<Tender> {
  await lockRow(tx.db, 'tenders', id);
  return readAs(tx, side, actor, id);
}
