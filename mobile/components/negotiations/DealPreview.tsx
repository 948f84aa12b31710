import { totalOf } from '@fruit/domain/money';
import { pricePerKg } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { SummaryStrip } from '@/components/data/SummaryStrip';
import { formatMoney, typedNumber } from '@/utils/numbers';

interface DealPreviewProps {
  /** Both as typed so far. */
  price: string;
  packages: string;
  netWeightKg: number | null | undefined;
  currency: string;
}

const NOT_YET = '—';

/** The price per kg and the total that a typed package price comes to. */
export function DealPreview({ netWeightKg, currency, ...typed }: DealPreviewProps) {
  const { t } = useTranslation(['negotiations', 'common']);
  const price = typedNumber(typed.price) ?? 0;
  const packages = typedNumber(typed.packages) ?? 0;
  const total =
    price > 0 && packages > 0 && Number.isInteger(packages) ? formatMoney(totalOf(packages, price), currency) : NOT_YET;
  const items = [{ label: t('total'), value: total, testID: 'deal-total' }];
  if (netWeightKg && netWeightKg >= 0.001) {
    const value = price > 0 ? formatMoney(pricePerKg(price, netWeightKg), currency) : NOT_YET;
    items.unshift({ label: t('common:perUnit.kg'), value, testID: 'deal-per-kg' });
  }
  return <SummaryStrip items={items} />;
}
