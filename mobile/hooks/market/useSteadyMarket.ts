import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { HIGHLIGHT_MS, openMarket, useMarketStore } from '@/stores/market/live';

/** How long after the last touch the list may move again. */
const REST_MS = 2000;

/**
 * The market for laying out a list that must not move under a finger. Rows read their own live values, so a new price
 * shows in place at once. It is the order that waits: offers join and leave once the hand has been still for a moment,
 * and a changed price takes its new place after its highlight. A change of `view` catches up at once.
 */
export function useSteadyMarket(view: unknown) {
  const [held, setHeld] = useState(() => ({ view, market: useMarketStore.getState() }));
  if (held.view !== view) setHeld({ view, market: useMarketStore.getState() });
  const hand = useRef({ down: false, movedAt: 0 });

  useFocusEffect(
    useCallback(() => {
      openMarket();
      hand.current.down = false;
      let shown = useMarketStore.getState();
      let behindSince: number | null = null;
      let timer: ReturnType<typeof setTimeout> | undefined;

      const catchUp = () => {
        const market = (shown = useMarketStore.getState());
        behindSince = null;
        setHeld((before) => (before.market.byProduct === market.byProduct ? before : { ...before, market }));
      };
      const review = () => {
        clearTimeout(timer);
        const latest = useMarketStore.getState();
        if (latest.byProduct === shown.byProduct) return;
        const now = Date.now();
        behindSince ??= now;
        const handRests = (hand.current.down ? now : hand.current.movedAt) + REST_MS;
        const due = Math.max(handRests, latest.lineup === shown.lineup ? behindSince + HIGHLIGHT_MS : now);
        if (due <= now || shown.byProduct.size === 0) catchUp();
        else timer = setTimeout(review, due - now);
      };

      catchUp();
      const unsubscribe = useMarketStore.subscribe(review);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    }, []),
  );

  const [handWatchers] = useState(() => {
    const note = (down?: boolean) => () =>
      void (hand.current = { down: down ?? hand.current.down, movedAt: Date.now() });
    // A touch that turns into a scroll is cancelled, and its end is reported as the end of a drag.
    return {
      onTouchStart: note(true),
      onTouchEnd: note(false),
      onTouchCancel: note(false),
      onScrollBeginDrag: note(true),
      onScrollEndDrag: note(false),
      onPointerMove: note(),
      onScroll: note(),
    };
  });

  return { byProduct: held.market.byProduct, handWatchers };
}
