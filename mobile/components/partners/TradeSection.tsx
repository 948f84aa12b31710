import type { PartnerLink } from '@fruit/domain/partners/links';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/data/Loading';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { MenuRow } from '@/components/layout/MenuRow';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { useTradeWith } from '@/hooks/partners/useTradeWith';
import { useCanAct } from '@/hooks/session';
import { errorMessage } from '@/services/api-error';
import { formatDate } from '@/utils/dates';
import { formatMoney, formatNumber, formatPercent, formatWeight } from '@/utils/numbers';
import { HOME_OF } from '@/utils/routes';

/** What the two companies have done together, and the ways into it. */
export function TradeSection({ link }: { link: PartnerLink }) {
  const { t } = useTranslation('partners');
  const { data: trade, ...query } = useTradeWith(link);
  const { side, partner } = link;
  const isActive = link.status === 'active';
  const hasTabs = useCanAct(side);
  const lastOrder = trade?.lastOrder;

  const totals = trade?.totals ?? [];
  const figures = [
    ...totals.map(({ amount, currency }) => ({
      label: t(`page.amount.${side}`),
      value: formatMoney(amount, currency),
    })),
    ...(totals.length > 0
      ? [
          {
            label: t('page.volume'),
            value: formatWeight(Math.round(totals.reduce((sum, { netWeightKg }) => sum + netWeightKg, 0))),
          },
        ]
      : []),
    ...(typeof trade?.confirmedPercent === 'number'
      ? [{ label: t('page.confirmed'), value: formatPercent(trade.confirmedPercent) }]
      : []),
  ];
  const counted = (count: number | undefined) => (
    <Row gap="xs">
      {count !== undefined && (
        <AppText variant="strong" figures>
          {formatNumber(count)}
        </AppText>
      )}
      <Icon name="chevron-right" color="secondary" />
    </Row>
  );

  return (
    <Section title={t('page.trade')} testID="partner-trade">
      {!trade && (query.error ? <Notice tone="warning" message={errorMessage(query.error)} /> : <Loading small />)}
      {figures.length > 0 && <SummaryStrip items={figures} />}
      {totals.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('page.totalsHint')}
        </AppText>
      )}
      {isActive && (
        <MenuRow
          icon="storefront"
          label={t('page.liveOffers')}
          trailing={counted(trade?.liveOffers)}
          disabled={!hasTabs}
          onPress={() =>
            router.dismissTo(side === 'buyer' ? `/buyer/market?supplierId=${partner.id}` : HOME_OF.supplier)
          }
        />
      )}
      <MenuRow
        icon="receipt-long"
        label={t('page.orders')}
        detail={trade?.openOrders ? t('page.open', { count: trade.openOrders }) : undefined}
        trailing={counted(trade?.orders)}
        disabled={!hasTabs}
        onPress={() =>
          router.dismissTo(`/${side}/orders?partnerId=${partner.id}&tab=${trade?.openOrders ? 'open' : 'finished'}`)
        }
      />
      {!hasTabs && (
        <AppText variant="caption" color="secondary">
          {t(`page.listsClosed.${side}`)}
        </AppText>
      )}
      {lastOrder && (
        <MenuRow
          icon="history"
          label={t('page.lastOrder')}
          detail={t('page.lastOrderFor', { date: formatDate(lastOrder.deliveryDate), number: lastOrder.number })}
          onPress={() => router.push(`/orders/${lastOrder.id}`)}
        />
      )}
      {isActive && side === 'buyer' && (
        <MenuRow
          icon="verified"
          label={t('page.certificates')}
          onPress={() => router.push(`/certificates?supplierId=${partner.id}`)}
        />
      )}
    </Section>
  );
}
