import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { useSteadyMarket } from './useSteadyMarket';

/** Far enough down for the search box to be out of sight. */
const ANCHOR_FROM = 160;

/**
 * List props that keep the visible rows still when offers join or leave above them. At the top it is off, or a
 * changed search would scroll to wherever its former first row went.
 */
export function useScrollAnchor(
  handWatchers: ReturnType<typeof useSteadyMarket>['handWatchers'],
  stickyHeaders?: number[],
) {
  const [anchored, setAnchored] = useState(false);
  const [atTop, setAtTop] = useState(true);
  return {
    ...handWatchers,
    // Every row that is drawn ahead is drawn again at each key of a search.
    drawDistance: atTop ? 0 : 400,
    // No header sticks at the top, but FlashList would set up its animation at each key all the same.
    stickyHeaderIndices: atTop ? undefined : stickyHeaders,
    maintainVisibleContentPosition: { disabled: !anchored },
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => {
      handWatchers.onScroll();
      const { y } = event.nativeEvent.contentOffset;
      setAnchored(y > ANCHOR_FROM);
      setAtTop(y <= 0);
    },
  };
}
