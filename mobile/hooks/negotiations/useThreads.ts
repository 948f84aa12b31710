import type { Side } from '@fruit/domain/accounts/roles';
import type { ThreadQuery } from '@fruit/domain/negotiations/input';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listThreads } from '@/services/threads';
import { threadKeys } from './thread-cache';

export function useThreads(side: Side, only: ThreadQuery['only'] = 'started') {
  const queryKey = [...threadKeys.lists, side, only];
  useInvalidateOn('message:new', queryKey);
  useInvalidateOn('proposal:changed', queryKey);
  useInvalidateOn('link:updated', queryKey);
  return usePagedQuery(queryKey, (cursor, signal) => listThreads({ side, only, cursor }, signal));
}

/** How many proposals wait for this side's answer, up to a page of them. */
export const useAwaitingProposalCount = (side: Side): number => useThreads(side, 'awaiting').items.length;
