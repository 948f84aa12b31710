import { useLayoutEffect, useRef } from 'react';

/** From choosing a button to touching it. */
const AIMING_MS = 1500;

/** Tells whether a tap on a row may have been meant for the one that was in its place a moment ago. */
export function useDisplacement(rows: readonly { id: string }[]) {
  const lineup = useRef(rows);
  const displacedAt = useRef(new Map<string, number>());
  const expected = useRef<string>(undefined);

  useLayoutEffect(() => {
    const others = (all: typeof rows) => all.filter(({ id }) => id !== expected.current);
    const before = others(lineup.current);
    others(rows).forEach(({ id }, place) => {
      if (before[place] && before[place].id !== id) displacedAt.current.set(id, Date.now());
    });
    lineup.current = rows;
  }, [rows]);

  return {
    justMoved: (id: string) => Date.now() - (displacedAt.current.get(id) ?? 0) < AIMING_MS,
    /** The user has acted on this row, so its leaving is no surprise. */
    expectMove: (id: string) => void (expected.current = id),
  };
}
