import { formatNumber } from '@/utils/numbers';

/** With both decimals that a percentage may have: "−4.25 %". */
export const formatAdjustment = (percent: number): string =>
  `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}\u00a0%`;
