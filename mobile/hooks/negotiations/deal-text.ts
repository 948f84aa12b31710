import { totalOf } from '@fruit/domain/money';
import type { Message } from '@fruit/domain/negotiations/schema';
import { i18n } from '@/locales/i18n';
import { formatMoney, formatUnitPrice, formatWeight } from '@/utils/numbers';

/** So many packages at a price: a proposal or a bid. */
export interface Deal {
  pricePerPackage: number;
  packages: number;
  currency: string;
  netWeightKg: number | null;
}

export function dealOf({ proposalPrice, proposalPackages, currency, netWeightKg }: Message): Deal | undefined {
  if (proposalPrice === null || proposalPackages === null || currency === null) return undefined;
  return { pricePerPackage: proposalPrice, packages: proposalPackages, currency, netWeightKg };
}

/** The `packages`, `price` and `total` of a sentence about a deal. */
export const dealWords = ({ pricePerPackage, packages, currency }: Deal) => ({
  packages: i18n.t('packages', { count: packages }),
  price: formatUnitPrice(pricePerPackage, currency, 'package'),
  total: formatMoney(totalOf(packages, pricePerPackage), currency),
});

export const packText = ({
  caliber,
  packaging,
  netWeightKg,
}: {
  caliber: string;
  packaging: string;
  netWeightKg: number | null;
}): string =>
  [caliber && i18n.t('negotiations:caliber', { caliber }), packaging, netWeightKg && formatWeight(netWeightKg)]
    .filter(Boolean)
    .join(' · ');
