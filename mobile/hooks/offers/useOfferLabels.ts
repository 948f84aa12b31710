import type { OwnOffer } from '@fruit/domain/offers/schema';
import { useTranslation } from 'react-i18next';
import { formatWeight } from '@/utils/numbers';
import { useProductName } from '../catalog/useProductName';

/** How the supplier's lists name and describe an offer. */
export function useOfferLabels() {
  const { t } = useTranslation('offers');
  const productName = useProductName();
  return {
    titleOf: ({ productId, variety }: Pick<OwnOffer, 'productId' | 'variety'>) =>
      `${productName(productId)} ${variety}`.trim(),
    detailsOf: (offer: OwnOffer) =>
      [
        offer.origin,
        offer.caliber,
        [offer.packaging, offer.netWeightKg && formatWeight(offer.netWeightKg)].filter(Boolean).join(' '),
        offer.qualityClass && t('classNamed', { name: offer.qualityClass }),
        offer.organic && t('form.organic'),
        offer.sku,
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
