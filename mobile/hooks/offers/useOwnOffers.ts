import type { OwnOffer } from '@fruit/domain/offers/schema';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchOwnOffer, fetchOwnOffers } from '@/services/own-offers';
import { queryClient } from '@/services/query-client';
import { realtime } from '@/services/realtime';
import { mergeOffers } from '@/utils/own-offers';

const queryKey = ['own-offers'];
/** An order changes one offer, which is not worth fetching thousands for. */
const MOST_FETCHED_SINGLY = 5;

export async function refetchOwnOffers(): Promise<void> {
  // Invalidating alone would let a first load, begun before the change, stand.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Shows the server's answer to a change at once, also when the socket is down. */
export function rememberOwnOffers(offers: OwnOffer[]): void {
  queryClient.setQueryData<OwnOffer[]>(queryKey, (known) => known && mergeOffers(known, offers));
  if (queryClient.isFetching({ queryKey })) void refetchOwnOffers();
}

function followChange({ ids }: { ids: string[] }): void {
  if (ids.length > MOST_FETCHED_SINGLY) void refetchOwnOffers();
  else Promise.all(ids.map(fetchOwnOffer)).then(rememberOwnOffers, refetchOwnOffers);
}

let followers = 0;
let stopFollowing: (() => void) | undefined;

/** Several screens in the stack share one subscription. */
function follow(): () => void {
  if (followers++ === 0) stopFollowing = realtime.on('own-offers:updated', followChange);
  return () => void (--followers === 0 && stopFollowing?.());
}

/** All the company's offers, kept current. */
export function useOwnOffers() {
  useEffect(follow, []);
  return useQuery({ queryKey, queryFn: ({ signal }) => fetchOwnOffers(signal) });
}
