import type { Tender } from '@fruit/domain/tenders/schema';
import { pricePerKg, weightOf } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { BigTotal } from '@/components/data/BigTotal';
import { ValueRow } from '@/components/data/ValueRow';
import { OrderLink } from '@/components/negotiations/OrderLink';
import { Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatUnitPrice, formatWeight } from '@/utils/numbers';
import { TenderBadge } from './TenderBadge';

function targetText({ targetPrice, netWeightKg, currency }: Tender): string | undefined {
  if (targetPrice === null) return undefined;
  const perPackage = formatUnitPrice(targetPrice, currency, 'package');
  return netWeightKg
    ? `${perPackage}\n${formatUnitPrice(pricePerKg(targetPrice, netWeightKg), currency, 'kg')}`
    : perPackage;
}

export function TenderFacts({ tender, isBuyer }: { tender: Tender; isBuyer: boolean }) {
  const { t } = useTranslation(['tenders', 'orders', 'common']);
  const productName = useProductName();
  const { packages, netWeightKg } = tender;
  return (
    <>
      <BigTotal
        label={productName(tender.productId)}
        value={t('common:packages', { count: packages })}
        caption={netWeightKg ? formatWeight(weightOf(packages, netWeightKg)) : undefined}
        badge={<TenderBadge tender={tender} />}
      />
      {tender.orderId && <OrderLink orderId={tender.orderId} />}
      <Stack gap="xs">
        {!isBuyer && <ValueRow label={t('common:roles.buyer')} value={tender.buyerName} />}
        <ValueRow label={t('fields.caliber')} value={tender.caliber} />
        <ValueRow label={t('fields.packaging')} value={tender.packaging} />
        <ValueRow label={t('orders:detail.netWeight')} value={netWeightKg && formatWeight(netWeightKg)} />
        <ValueRow
          label={t('fields.delivery')}
          value={t('window', { from: formatDate(tender.deliveryFrom, 'short'), to: formatDate(tender.deliveryTo) })}
        />
        <ValueRow label={t('fields.deadline')} value={formatDateTime(tender.deadline)} />
        <ValueRow label={t('fields.target')} value={targetText(tender)} />
        {isBuyer && (
          <ValueRow label={t('fields.invited')} value={tender.invitedSuppliers.map(({ name }) => name).join(', ')} />
        )}
      </Stack>
    </>
  );
}
