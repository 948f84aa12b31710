import type { Side } from '@fruit/domain/accounts/roles';
import type { OrderFilters } from '@fruit/domain/orders/history';
import type { OrderTab } from '@fruit/domain/orders/history-rules';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

export type SideFilters = OrderFilters & { side: Side; tab: OrderTab };
export type Narrowing = Pick<OrderFilters, 'status' | 'from' | 'to' | 'partnerId' | 'productId'>;
export type OrderFilterState = ReturnType<typeof useOrderFilters>;

type LinkParams = Partial<Record<'tab' | 'partnerId' | 'productId', string>>;

const TYPING_PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 200;

export const isNarrowed = ({ side, tab, ...rest }: SideFilters): boolean => Object.values(rest).some(Boolean);

/** A browser's date input passes through the years 0002, 0020 and 0202 while one is typed. */
const wholeDate = (date: string | undefined) => (date && date >= '1970' && date < '2200' ? date : undefined);

export function useOrderFilters(side: Side) {
  const navigation = useNavigation<{ setParams(params: LinkParams): void }>();
  const { tab: linkedTab, partnerId, productId } = useLocalSearchParams<LinkParams>();
  const [tab, setTab] = useState<OrderTab>('open');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [typed, setTyped] = useState('');
  const [searched, setSearched] = useState('');
  const [searchSoon] = useState(() => debounce(setSearched, TYPING_PAUSE_MS));

  // A link's parameters are taken over and then dropped, so that the same link works a second time.
  const link = [linkedTab, partnerId, productId].some(Boolean) ? [linkedTab, partnerId, productId].join() : '';
  const [followedLink, setFollowedLink] = useState('');
  if (link !== followedLink) {
    setFollowedLink(link);
    if (link) {
      setTab(linkedTab === 'open' ? 'open' : 'finished');
      setNarrowing({ partnerId, productId });
      setTyped('');
    }
  }
  useEffect(() => {
    if (link) navigation.setParams({ tab: undefined, partnerId: undefined, productId: undefined });
  }, [link, navigation]);

  const q = (typed && searched.trim().slice(0, MAX_SEARCH_LENGTH)) || undefined;
  const filters = useMemo<SideFilters>(
    () => ({ ...narrowing, from: wholeDate(narrowing.from), to: wholeDate(narrowing.to), side, tab, q }),
    [narrowing, side, tab, q],
  );

  const narrow = (changes: Narrowing) => setNarrowing((current) => ({ ...current, ...changes }));
  return {
    filters,
    /** As chosen, a half-typed date included. */
    narrowing,
    typed,
    narrow,
    search(text: string) {
      if (typed === '') setSearched('');
      setTyped(text);
      searchSoon(text);
    },
    showTab(next: OrderTab) {
      setTab(next);
      if (next !== tab) narrow({ status: undefined });
    },
    clear() {
      setNarrowing({});
      setTyped('');
    },
  };
}
