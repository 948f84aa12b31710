import type { Strategy } from '@fruit/domain/supplier-cards/schema';
import { useCompany } from '@/hooks/session';
import { formatUnitPrice, formatWeight } from '@/utils/numbers';

/** Gives a strategy's two figures as text, or null where one is not set. */
export function useStrategyFigures() {
  const { currency } = useCompany();
  return ({ targetPricePerKg, monthlyVolumeKg }: Strategy) => ({
    targetPricePerKg: targetPricePerKg === null ? null : formatUnitPrice(targetPricePerKg, currency, 'kg'),
    monthlyVolumeKg: monthlyVolumeKg === null ? null : formatWeight(monthlyVolumeKg),
  });
}
