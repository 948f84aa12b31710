import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { Chart } from '@/components/data/Chart';
import { Loading } from '@/components/data/Loading';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { usePriceHistory, useYardsticks, type Yardstick } from '@/hooks/market/usePriceCheck';
import { useUnit } from '@/hooks/session';
import { exactPricePerKg, percentOver } from '@/stores/market/figures';
import { formatDate, formatTime } from '@/utils/dates';
import { formatAmount, formatPercent, formatUnitPrice } from '@/utils/numbers';

const DAY_MS = 86_400_000;

function Verdict({ offer, price }: { offer: Offer; price: NonNullable<Yardstick['price']> }) {
  const { t } = useTranslation('market');
  if (price.currency !== offer.currency || price.unit !== 'kg') return null;
  // Two prices that read the same on screen are the same to the reader.
  const gap = price.amount === priceIn('kg', offer) ? 0 : percentOver(exactPricePerKg(offer), price.exact);
  return (
    <AppText variant="caption" weight="semibold" color={gap === 0 ? 'secondary' : gap > 0 ? 'danger' : 'success'}>
      {gap === 0
        ? t('check.same')
        : t(gap > 0 ? 'check.above' : 'check.below', { percent: formatPercent(Math.abs(gap)) })}
    </AppText>
  );
}

function YardstickRow({ offer, yardstick: { label, source, price } }: { offer: Offer; yardstick: Yardstick }) {
  return (
    <Row align="flex-start" testID="yardstick">
      <Stack gap="none" grow>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondary">
          {source}
        </AppText>
      </Stack>
      {price && (
        <Stack gap="none" align="flex-end">
          <AppText variant="label" figures>
            {formatUnitPrice(price.amount, price.currency, price.unit)}
          </AppText>
          <Verdict offer={offer} price={price} />
        </Stack>
      )}
    </Row>
  );
}

function PriceChart({ offer, yardsticks }: { offer: Offer; yardsticks: Yardstick[] }) {
  const { t } = useTranslation('market');
  const unit = useUnit();
  const { points, isLoading } = usePriceHistory(offer);
  if (isLoading) return <Loading small />;
  const [first] = points ?? [];
  if (!points || !first || points.every(({ y }) => y === first.y)) {
    return (
      <AppText variant="small" color="secondary">
        {t(points ? 'check.unchanged' : 'check.noHistory')}
      </AppText>
    );
  }
  const kilosPerUnit = { kg: 1, package: offer.netWeightKg, pallet: offer.netWeightKg * offer.packagesPerPallet }[unit];
  const levels = yardsticks.flatMap(({ label, price, charted }) =>
    charted && price?.currency === offer.currency && price.unit === 'kg'
      ? [{ label, y: price.exact * kilosPerUnit }]
      : [],
  );
  const withinADay = points.every(({ x }) => x.getTime() - first.x.getTime() < DAY_MS);
  return (
    <Chart
      kind="line"
      stepped
      height={180}
      label={t('check.chart')}
      points={points}
      levels={levels}
      formatY={formatAmount}
      formatDate={(date) => (withinADay ? formatTime(date) : formatDate(date, 'short'))}
    />
  );
}

/** The offer's price beside its own past, what the company last paid, its target and the best alternative. */
export function PriceCheck({ offer }: { offer: Offer }) {
  const { t } = useTranslation('market');
  const yardsticks = useYardsticks(offer);
  return (
    <Section title={t('check.title')} gap="md" testID="price-check">
      <PriceChart offer={offer} yardsticks={yardsticks} />
      {yardsticks.map((yardstick) => (
        <YardstickRow key={yardstick.label} offer={offer} yardstick={yardstick} />
      ))}
    </Section>
  );
}
