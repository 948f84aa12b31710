import { useQuery } from '@tanstack/react-query';
import { fetchOwnOffer } from '@/services/own-offers';
import { useInvalidateOn } from '../useInvalidateOn';

/** One offer for the form: never from an earlier visit's cache, and kept current. */
export function useOwnOffer(id: string) {
  const queryKey = ['own-offer', id];
  useInvalidateOn('own-offers:updated', queryKey);
  return useQuery({ queryKey, queryFn: () => fetchOwnOffer(id), gcTime: 0 });
}
