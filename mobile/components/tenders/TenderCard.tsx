import type { Side } from '@fruit/domain/accounts/roles';
import type { Tender } from '@fruit/domain/tenders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { dotted } from '@/components/market/OfferFacts';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { useProductName } from '@/hooks/catalog/useProductName';
import { packText } from '@/hooks/negotiations/deal-text';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatUnitPrice } from '@/utils/numbers';
import { TenderBadge } from './TenderBadge';

export function TenderCard({ tender, side }: { tender: Tender; side: Side }) {
  const { t } = useTranslation(['tenders', 'common']);
  const productName = useProductName();

  function bidsText() {
    const winning = tender.bids.find(({ id }) => id === tender.awardedBidId);
    const shown = winning ?? tender.bids[0];
    if (!shown) return t(`card.noBid.${side}`);
    const price = formatUnitPrice(shown.pricePerPackage, tender.currency, 'package');
    if (side === 'supplier') return t('card.ownBid', { price });
    return winning
      ? t('card.awarded', { supplier: winning.supplierName, price })
      : t('card.bids', { count: tender.bids.length, price });
  }

  return (
    <Card
      testID="tender-card"
      title={productName(tender.productId)}
      subtitle={side === 'supplier' ? tender.buyerName : undefined}
      leading={<ProductIcon productId={tender.productId} />}
      badge={<TenderBadge tender={tender} />}
      onPress={() => router.push(`/tenders/${tender.id}`)}
    >
      <IconRow icon="inventory-2" text={dotted(t('common:packages', { count: tender.packages }), packText(tender))} />
      <IconRow
        icon="local-shipping"
        text={t('window', { from: formatDate(tender.deliveryFrom, 'short'), to: formatDate(tender.deliveryTo) })}
      />
      <IconRow icon="schedule" text={t('card.deadline', { deadline: formatDateTime(tender.deadline) })} />
      {tender.status !== 'draft' && <IconRow icon="gavel" text={bidsText()} />}
    </Card>
  );
}
