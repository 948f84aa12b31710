import { pricePerKg } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { Stack } from '@/components/ui/Stack';
import { dealWords, type Deal } from '@/hooks/negotiations/deal-text';
import { formatMoney } from '@/utils/numbers';

/** The figures of a proposal or a bid. */
export function DealRows({ deal }: { deal: Deal }) {
  const { t } = useTranslation(['negotiations', 'common']);
  const { pricePerPackage, netWeightKg, currency } = deal;
  const { packages, total } = dealWords(deal);
  return (
    <Stack gap="none">
      <ValueRow label={t('common:perUnit.package')} value={formatMoney(pricePerPackage, currency)} />
      <ValueRow
        label={t('common:perUnit.kg')}
        value={netWeightKg && formatMoney(pricePerKg(pricePerPackage, netWeightKg), currency)}
      />
      <ValueRow label={t('quantity')} value={packages} />
      <ValueRow label={t('total')} value={total} strong />
    </Stack>
  );
}
