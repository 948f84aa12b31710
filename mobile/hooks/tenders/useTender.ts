import { useQuery } from '@tanstack/react-query';
import { useInvalidateOn } from '@/hooks/useInvalidateOn';
import { failedWith } from '@/services/api-error';
import { getTender } from '@/services/tenders';
import { tenderKeys } from './tender-cache';

export function useTender(id: string) {
  const queryKey = tenderKeys.detail(id);
  useInvalidateOn('tender:updated', queryKey);
  useInvalidateOn('link:updated', queryKey);
  const query = useQuery({ queryKey, queryFn: ({ signal }) => getTender(id, signal) });
  // The end of a link hides a tender, also one that is on screen.
  return { ...query, data: failedWith(query.error, 'not_found') ? undefined : query.data };
}
