import type { Side } from '@fruit/domain/accounts/roles';
import type { TenderQuery } from '@fruit/domain/tenders/input';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listTenders } from '@/services/tenders';
import { tenderKeys } from './tender-cache';

export function useTenders(side: Side, only?: TenderQuery['only']) {
  const queryKey = [...tenderKeys.lists, side, only];
  useInvalidateOn('tender:updated', queryKey);
  useInvalidateOn('link:updated', queryKey);
  return usePagedQuery(queryKey, (cursor, signal) => listTenders({ side, only, cursor }, signal));
}

/** How many open invitations have no bid from this company yet, up to a page of them. */
export const useAwaitingTenderCount = (): number => useTenders('supplier', 'awaiting').items.length;
