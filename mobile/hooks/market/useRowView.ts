import { useMemo } from 'react';
import { useNow } from '@/hooks/kit/useNow';
import { useCompany, useUnit } from '@/hooks/session';
import { useIsWide } from '@/styles/theme';
import { useCanOrder } from './useCanOrder';
import { useRowTexts } from './useRowTexts';

/** All that a list's rows have in common. The list reads it once, so that its rows need not subscribe to each part. */
export function useRowView() {
  const texts = useRowTexts();
  const unit = useUnit();
  const homeCurrency = useCompany().currency;
  const canOrder = useCanOrder();
  const wide = useIsWide();
  const now = useNow();
  return useMemo(
    () => ({ texts, unit, homeCurrency, canOrder, wide, now }),
    [texts, unit, homeCurrency, canOrder, wide, now],
  );
}

export type RowView = ReturnType<typeof useRowView>;
