import type { Side } from '@fruit/domain/accounts/roles';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { countAwaitingThreads, listThreads } from '@/services/threads';
import { threadKeys } from './thread-cache';

function useLiveKey(queryKey: QueryKey): QueryKey {
  useInvalidateOn('message:new', queryKey);
  useInvalidateOn('proposal:changed', queryKey);
  useInvalidateOn('link:updated', queryKey);
  return queryKey;
}

export const useThreads = (side: Side) =>
  usePagedQuery(useLiveKey(threadKeys.list(side)), (cursor, signal) =>
    listThreads({ side, only: 'started', cursor }, signal),
  );

/** How many proposals wait for this side's answer. */
export const useAwaitingProposalCount = (side: Side): number | undefined =>
  useQuery({
    queryKey: useLiveKey(threadKeys.awaiting(side)),
    queryFn: ({ signal }) => countAwaitingThreads(side, signal),
  }).data;
