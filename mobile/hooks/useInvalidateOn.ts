import type { ServerEventName } from '@fruit/domain/realtime';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { refetchChanged } from '@/services/query-client';
import { realtime } from '@/services/realtime';

/** Refetches the queries under these keys whenever the server sends the event. */
export function useInvalidateOn(event: ServerEventName, ...queryKeys: QueryKey[]): void {
  const latestKeys = useRef(queryKeys);
  useEffect(() => {
    latestKeys.current = queryKeys;
  });
  useEffect(
    () => realtime.on(event, () => latestKeys.current.forEach((queryKey) => void refetchChanged(queryKey))),
    [event],
  );
}
