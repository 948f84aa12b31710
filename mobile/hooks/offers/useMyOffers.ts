import { useMemo, useState } from 'react';
import { OFFER_STANDINGS, standingOf, type OfferStanding } from '@/utils/own-offers';
import { useNow } from '../kit/useNow';
import { useOfferSearch } from './useOfferSearch';
import { useOwnOffers } from './useOwnOffers';

export function useMyOffers() {
  const query = useOwnOffers();
  const { search, setSearch, found } = useOfferSearch(query.data);
  const [standing, setStanding] = useState<OfferStanding>();
  /** Undefined while the list is not being selected from. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const now = useNow();

  const groups = useMemo(
    () => OFFER_STANDINGS.map((name) => ({ name, offers: found.filter((offer) => standingOf(offer, now) === name) })),
    [found, now],
  );
  const shown = groups.find(({ name }) => name === standing)?.offers ?? found;

  return {
    query,
    now,
    shown,
    filter: {
      search,
      setSearch,
      standing,
      setStanding,
      total: found.length,
      counts: groups
        .filter(({ name, offers }) => offers.length > 0 || name === standing)
        .map(({ name, offers }) => ({ name, count: offers.length })),
    },
    selection: {
      ids: selectedIds,
      /** A row that a filter has hidden is not acted on. */
      offers: selectedIds ? shown.filter(({ id }) => selectedIds.has(id)) : [],
      start: () => setSelectedIds(new Set()),
      stop: () => setSelectedIds(undefined),
      setAll: (selected: boolean) => setSelectedIds(new Set(selected ? shown.map(({ id }) => id) : [])),
      toggle: (id: string) =>
        setSelectedIds((before) => {
          const after = new Set(before);
          if (!after.delete(id)) after.add(id);
          return after;
        }),
    },
  };
}

export type MyOffersState = ReturnType<typeof useMyOffers>;
