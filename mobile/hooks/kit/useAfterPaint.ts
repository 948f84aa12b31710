import { startTransition, useEffect, useState } from 'react';

/** Follows `isShown` a frame late, so that what lies beyond the screen's edge does not hold up what is on it. */
export function useAfterPaint(isShown = true): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(isShown)));
    return () => cancelAnimationFrame(frame);
  }, [isShown]);
  return isShown && painted;
}
