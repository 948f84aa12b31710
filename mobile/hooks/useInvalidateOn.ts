import type { ServerEventName } from '@fruit/domain/realtime';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { realtime } from '@/services/realtime';

/** Refetches the queries under these keys whenever the server sends the event. */
export function useInvalidateOn(event: ServerEventName, ...queryKeys: QueryKey[]): void {
  const client = useQueryClient();
  const invalidate = useEffectEvent(() => {
    for (const queryKey of queryKeys) void client.invalidateQueries({ queryKey });
  });
  useEffect(() => realtime.on(event, () => invalidate()), [event]);
}
