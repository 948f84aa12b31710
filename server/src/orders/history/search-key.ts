import type { Side } from '@fruit/domain/accounts/roles';
import { MAX_NAME_LENGTH } from '@fruit/domain/limits';
import { sharedSearchText, type SearchedOrder } from '@fruit/domain/orders/history-rules';
import { fold } from '@fruit/domain/text';

// Folding can lengthen text, and PostgreSQL refuses an index entry of more than 2,704 bytes.
const MAX_SHARED_LENGTH = 480;

/** Three lines: the buyer's name, what both sides search by, and the supplier's name. */
export function orderSearchKey(order: SearchedOrder): string {
  const nameOf = (side: Side) => fold(order.offerSnapshot[side].name).slice(0, MAX_NAME_LENGTH);
  return `${nameOf('buyer')}\n${sharedSearchText(order).slice(0, MAX_SHARED_LENGTH)}\n${nameOf('supplier')}`;
}

/** Keeps a LIKE pattern off the line of the searcher's own name, which every one of their orders has. */
export const outsideOwnName = (side: Side, pattern: string): string =>
  side === 'buyer' ? `%\n${pattern}` : `${pattern}\n%`;
