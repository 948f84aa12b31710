import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { useSteadyMarket } from './useSteadyMarket';

/** List props that watch the hand, and spare a search the work that only a scrolled list needs. */
export function useMarketScroll(
  handWatchers: ReturnType<typeof useSteadyMarket>['handWatchers'],
  stickyHeaders?: number[],
) {
  const [atTop, setAtTop] = useState(true);
  return {
    ...handWatchers,
    // Every row that is drawn ahead is drawn again at each key of a search.
    drawDistance: atTop ? 0 : 400,
    // So is every row that a scroll has left in store.
    maxItemsInRecyclePool: 3,
    // No header sticks at the top, but FlashList would set up its animation at each key all the same.
    stickyHeaderIndices: atTop ? undefined : stickyHeaders,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      handWatchers.onScroll();
      setAtTop(event.nativeEvent.contentOffset.y <= 0);
    },
  };
}
