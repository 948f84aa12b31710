import type { Side } from '@fruit/domain/accounts/roles';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { countAwaitingTenders, listTenders } from '@/services/tenders';
import { tenderKeys, useLiveTenderKey } from './tender-cache';

export const useTenders = (side: Side) =>
  usePagedQuery(useLiveTenderKey(tenderKeys.list(side)), (cursor, signal) => listTenders({ side, cursor }, signal));

/** How many open invitations have no bid from this company yet. */
export const useAwaitingTenderCount = (): number | undefined =>
  useQuery({ queryKey: useLiveTenderKey(tenderKeys.awaiting), queryFn: ({ signal }) => countAwaitingTenders(signal) })
    .data;
