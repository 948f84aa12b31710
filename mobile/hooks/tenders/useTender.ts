import { useQuery } from '@tanstack/react-query';
import { failedWith } from '@/services/api-error';
import { getTender } from '@/services/tenders';
import { tenderKeys, useLiveTenderKey } from './tender-cache';

export function useTender(id: string) {
  const queryKey = useLiveTenderKey(tenderKeys.detail(id));
  const query = useQuery({ queryKey, queryFn: ({ signal }) => getTender(id, signal) });
  // The end of a link hides a tender, also one that is on screen.
  return { ...query, data: failedWith(query.error, 'not_found') ? undefined : query.data };
}
