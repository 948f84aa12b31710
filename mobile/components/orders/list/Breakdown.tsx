import type { OrderFigures, OrderSummary } from '@fruit/domain/orders/history';
import { monthsBetween } from '@fruit/domain/orders/history-periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { Chart } from '@/components/data/Chart';
import { Section } from '@/components/layout/Section';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useProductName } from '@/hooks/catalog/useProductName';
import type { Narrowing } from '@/hooks/orders/useOrderFilters';
import { i18n } from '@/locales/i18n';
import { sizes } from '@/styles/tokens';
import { formatDate } from '@/utils/dates';
import { formatMoney, formatNumber, formatUnitPrice, formatWeight } from '@/utils/numbers';

const MONTHS_CHARTED = 12;
const WHOLE_KILOS_FROM = 10_000;

/** "1,200 kg · €1.20/kg on average". */
export const volumeText = ({ netWeightKg, averagePricePerKg, currency }: OrderFigures): string =>
  dotted(
    formatWeight(netWeightKg < WHOLE_KILOS_FROM ? netWeightKg : Math.round(netWeightKg)),
    averagePricePerKg !== null &&
      i18n.t('orders:figures.average', { price: formatUnitPrice(averagePricePerKg, currency, 'kg') }),
  );

/** Hermes on iOS has no compact notation. */
function shortAmount(amount: number): string {
  if (amount >= 1_000_000) return `${formatNumber(amount / 1_000_000, 1)}M`;
  return amount >= 1000 ? `${formatNumber(amount / 1000, 1)}k` : formatNumber(amount, 0);
}

function MonthChart({ months, currency }: { months: OrderSummary['months']; currency: string }) {
  const { t } = useTranslation('orders');
  const charted = monthsBetween(months[0]?.month ?? '', months.at(-1)?.month ?? '').slice(-MONTHS_CHARTED);
  const [first, ...later] = charted;
  const last = later.at(-1);
  if (!first || !last) return null;
  const title = t('figures.byMonth', { currency });
  const points = charted.map((month) => ({
    x: formatDate(month, 'shortMonth'),
    y: months.find((figures) => figures.month === month)?.amount ?? 0,
  }));
  return (
    <Section title={title} hint={`${formatDate(first, 'month')} – ${formatDate(last, 'month')}`} testID="order-chart">
      <Chart
        kind="bar"
        label={`${title}: ${points.map(({ x, y }) => `${x} ${formatMoney(y, currency)}`).join('; ')}`}
        points={points}
        formatY={shortAmount}
      />
    </Section>
  );
}

interface TopRowProps {
  name: string;
  figures: OrderFigures;
  leading?: ReactNode;
  onPress: () => void;
}

function TopRow({ name, figures, leading, onPress }: TopRowProps) {
  return (
    <Touchable onPress={onPress} style={{ minHeight: sizes.control, justifyContent: 'center' }}>
      <Row>
        {leading}
        <Stack gap="none" grow>
          <Row>
            <AppText variant="label" numberOfLines={1} grow>
              {name}
            </AppText>
            <AppText variant="label" figures>
              {formatMoney(figures.amount, figures.currency)}
            </AppText>
          </Row>
          <AppText variant="caption" color="secondary">
            {volumeText(figures)}
          </AppText>
        </Stack>
        <Icon name="chevron-right" color="secondary" />
      </Row>
    </Touchable>
  );
}

interface BreakdownProps {
  summary: OrderSummary;
  total: OrderFigures;
  onNarrow: (narrowing: Narrowing) => void;
}

export function Breakdown({ summary, total: { side, currency }, onNarrow }: BreakdownProps) {
  const { t } = useTranslation('orders');
  const productName = useProductName();
  const inCurrency = (figures: OrderFigures) => figures.currency === currency;
  return (
    <>
      <MonthChart months={summary.months.filter(inCurrency)} currency={currency} />
      <Section title={t('figures.topProducts')} gap="none" testID="top-products">
        {summary.topProducts.filter(inCurrency).map(({ productId, ...figures }) => (
          <TopRow
            key={productId}
            name={productName(productId)}
            figures={figures}
            leading={<ProductIcon productId={productId} />}
            onPress={() => onNarrow({ productId })}
          />
        ))}
      </Section>
      <Section title={t(`figures.topPartners.${side}`)} gap="none" testID="top-partners">
        {summary.topPartners.filter(inCurrency).map(({ partnerId, name, ...figures }) => (
          <TopRow key={partnerId} name={name} figures={figures} onPress={() => onNarrow({ partnerId })} />
        ))}
      </Section>
    </>
  );
}
