import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn, pricePerKg } from '@fruit/domain/units';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLastPurchase } from '@/hooks/orders/useLastPurchase';
import { useCompany, useUnit } from '@/hooks/session';
import { useSupplierCard } from '@/hooks/supplier-cards/useSupplierCards';
import { getPriceHistory } from '@/services/market';
import { exactPricePerKg } from '@/stores/market/figures';
import { formatDate } from '@/utils/dates';
import { useProductOffers } from './useProductOffers';

/** A price to hold the offer against. Packs differ, so it is per kg unless its weight was never recorded. */
export interface Yardstick {
  label: string;
  source: string;
  /** Also drawn as a level on the chart. */
  charted?: boolean;
  price?: { amount: number; exact: number; currency: string; unit: 'kg' | 'package' };
}

type Priced = Pick<Offer, 'pricePerPackage' | 'currency'> & { netWeightKg: number | null };

const priceOf = ({ pricePerPackage, netWeightKg, currency }: Priced): Yardstick['price'] =>
  netWeightKg === null
    ? { amount: pricePerPackage, exact: pricePerPackage, currency, unit: 'package' }
    : {
        amount: pricePerKg(pricePerPackage, netWeightKg),
        exact: exactPricePerKg({ pricePerPackage, netWeightKg }),
        currency,
        unit: 'kg',
      };

export function useYardsticks(offer: Offer): Yardstick[] {
  const { t } = useTranslation('market');
  const { currency } = useCompany();
  const purchase = useLastPurchase(offer.productId);
  const { data: card } = useSupplierCard(offer.supplierCompanyId);
  const target = card && (card.strategy.targetPricePerKg ?? null);
  const rival = useProductOffers(offer.productId).find(
    (other) => other.id !== offer.id && other.currency === offer.currency,
  );

  const yardsticks: Yardstick[] = [];
  if (purchase) {
    yardsticks.push({
      label: t('check.lastPaid'),
      charted: true,
      source: `${formatDate(purchase.deliveryDate)} · ${purchase.offerSnapshot.supplier.name}`,
      price: priceOf({ ...purchase, netWeightKg: purchase.offerSnapshot.netWeightKg }),
    });
  }
  if (target !== undefined) {
    yardsticks.push({
      label: t('check.target'),
      charted: true,
      source: t(target === null ? 'check.noTarget' : 'check.targetSource'),
      price: target === null ? undefined : priceOf({ pricePerPackage: target, netWeightKg: 1, currency }),
    });
  }
  if (rival) yardsticks.push({ label: t('check.bestOther'), source: rival.supplierName, price: priceOf(rival) });
  return yardsticks;
}

/** The offer's prices as this buyer would have paid them, in the chosen unit, carried on to the present. */
export function usePriceHistory(offer: Offer) {
  const unit = useUnit();
  const { data, dataUpdatedAt, isLoading } = useQuery({
    queryKey: ['price-history', offer.id, offer.termsTag],
    queryFn: () => getPriceHistory(offer.id),
    placeholderData: keepPreviousData,
  });
  const points = data?.items.map((item) => ({ x: new Date(item.at), y: priceIn(unit, { ...offer, ...item }) }));
  const last = points?.at(-1);
  if (last && dataUpdatedAt > last.x.getTime()) points?.push({ x: new Date(dataUpdatedAt), y: last.y });
  return { points, isLoading };
}
