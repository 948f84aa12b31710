import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { realtime } from '@/services/realtime';
import { getThread, joinThread, listMessages } from '@/services/threads';
import { onResync } from '@/stores/connection';
import { showMessage, threadKeys } from './thread-cache';

/** A thread and its messages, newest first, kept live. A resync refetches both, as it does every query. */
export function useThread(id: string) {
  const queryKey = threadKeys.detail(id);
  useInvalidateOn('link:updated', queryKey);
  useInvalidateOn('offer:updated', queryKey);
  useInvalidateOn('own-offers:updated', queryKey);

  useEffect(() => {
    // Offline, the next resync joins; a refusal is also the answer to the queries, which show it.
    const join = () => void joinThread(id).catch(() => undefined);
    join();
    const events = ['message:new', 'proposal:changed'] as const;
    const stops = [
      onResync(join),
      ...events.map((event) => realtime.on(event, (message) => message.threadId === id && showMessage(message))),
    ];
    return () => stops.forEach((stop) => stop());
  }, [id]);

  return {
    thread: useQuery({ queryKey, queryFn: ({ signal }) => getThread(id, signal) }),
    messages: usePagedQuery(threadKeys.messages(id), (cursor, signal) => listMessages(id, cursor, signal)),
  };
}
