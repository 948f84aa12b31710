import type { Side } from '@fruit/domain/accounts/roles';
import type { Tender } from '@fruit/domain/tenders/schema';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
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
  const [lowest] = tender.bids;
  const price = lowest && formatUnitPrice(lowest.pricePerPackage, tender.currency, 'package');
  const bids = side === 'buyer' ? t('card.bids', { count: tender.bids.length, price }) : t('card.ownBid', { price });
  return (
    <Card
      testID="tender-card"
      title={productName(tender.productId)}
      subtitle={side === 'supplier' ? tender.buyerName : undefined}
      leading={<ProductIcon productId={tender.productId} />}
      badge={<TenderBadge tender={tender} />}
      onPress={() => router.push(`/tenders/${tender.id}`)}
    >
      <IconRow
        icon="inventory-2"
        text={[t('common:packages', { count: tender.packages }), packText(tender)].filter(Boolean).join(' · ')}
      />
      <IconRow
        icon="local-shipping"
        text={t('window', { from: formatDate(tender.deliveryFrom, 'short'), to: formatDate(tender.deliveryTo) })}
      />
      <IconRow icon="schedule" text={t('card.deadline', { deadline: formatDateTime(tender.deadline) })} />
      {tender.status !== 'draft' && <IconRow icon="gavel" text={lowest ? bids : t(`card.noBid.${side}`)} />}
    </Card>
  );
}
