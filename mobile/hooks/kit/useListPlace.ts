import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

export interface ListPlace {
  /** Keeps the visible rows still when others join or leave above them. The list follows its first row's key. */
  anchored?: boolean;
  /** Names what is listed, such as a search. When it changes, the list returns to its top. */
  subject?: string;
}

/** Keeps the reader's place in a list. */
export function useListPlace<Item>(list: RefObject<FlashListRef<Item> | null>, { anchored, subject }: ListPlace) {
  const firstVisible = useRef(0);
  const [scrolledIn, setScrolledIn] = useState<{ subject?: string } | null>(null);

  useEffect(() => {
    if (subject !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, subject]);

  return {
    // Near the top nothing is held: a new first row should be seen, and a search must not chase the former one.
    holdsRows: scrolledIn !== null && scrolledIn.subject === subject,
    noteScroll(offset: number) {
      const isPastHeader = offset > (list.current?.getFirstItemOffset() ?? Infinity);
      firstVisible.current = isPastHeader ? (list.current?.getFirstVisibleIndex() ?? 0) : 0;
      if (anchored) setScrolledIn((before) => (isPastHeader ? (before ?? { subject }) : null));
    },
    /** A list is made anew when its columns change, as when a phone is turned. */
    restore() {
      if (firstVisible.current > 0) void list.current?.scrollToIndex({ index: firstVisible.current });
    },
  };
}
