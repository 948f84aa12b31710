import type { Order } from '@fruit/domain/orders/schema';
import { figuresOf } from '@fruit/domain/orders/history-figures';
import { dotted } from '@/components/market/OfferFacts';
import { currentLanguage, i18n } from '@/locales/i18n';
import { formatDate } from '@/utils/dates';
import { formatWeight } from '@/utils/numbers';

/** The product under the name that it had when it was ordered. */
export const goodsName = ({ offerSnapshot }: Order): string =>
  dotted(offerSnapshot.productNames[currentLanguage()], offerSnapshot.variety);

/** "20 packages · 200 kg", or "18 of 20 packages · 180 kg" after a shortfall. */
export function quantityText(order: Order): string {
  const { packages, shortfall, netWeightKg } = figuresOf(order);
  const count =
    shortfall > 0
      ? i18n.t('orders:acceptedOf', { accepted: packages, count: order.packages })
      : i18n.t('packages', { count: packages });
  return dotted(count, netWeightKg !== null && formatWeight(netWeightKg));
}

export const palletsText = (pallets: number): string => i18n.t('pallets', { count: Math.round(pallets * 100) / 100 });

export const isVoid = ({ status }: Order): boolean => status === 'rejected' || status === 'cancelled';

/** French and Spanish write a month's name in lower case, except where it stands alone. */
export function monthTitle(month: string): string {
  const name = formatDate(month, 'month');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
