import type { OrderFigures, OrderSummary } from '@fruit/domain/orders/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/market/OfferFacts';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { Narrowing } from '@/hooks/orders/useOrderFilters';
import { makeStyles } from '@/styles/theme';
import { formatMoney } from '@/utils/numbers';
import { Breakdown, volumeText } from './Breakdown';

interface HistoryFiguresProps {
  summary: OrderSummary;
  /** Those of a new filter are on their way. */
  isBehind: boolean;
  onNarrow: (narrowing: Narrowing) => void;
}

function CurrencyTotal({ total, isOpen, onPress }: { total: OrderFigures; isOpen: boolean; onPress: () => void }) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  return (
    <Touchable testID="order-totals" aria-expanded={isOpen} onPress={onPress} style={styles.total}>
      <Row>
        <Stack gap="none" grow>
          <AppText variant="caption" color="secondary">
            {dotted(t(`figures.${total.side}`), t('finishedOrders', { count: total.orders }))}
          </AppText>
          <AppText variant="title" figures>
            {formatMoney(total.amount, total.currency)}
          </AppText>
          <AppText variant="small" figures>
            {volumeText(total)}
          </AppText>
        </Stack>
        <Stack gap="none" align="center">
          <Icon name={isOpen ? 'expand-less' : 'bar-chart'} size={24} />
          <AppText variant="caption" weight="semibold" color="accent">
            {t(isOpen ? 'figures.hide' : 'figures.show')}
          </AppText>
        </Stack>
      </Row>
    </Touchable>
  );
}

/** One panel a currency, which unfolds into its months, products and partners. */
export function HistoryFigures({ summary, isBehind, onNarrow }: HistoryFiguresProps) {
  const styles = useStyles();
  const [openCurrency, setOpenCurrency] = useState<string>();
  const showOrders = (narrowing: Narrowing) => {
    setOpenCurrency(undefined);
    onNarrow(narrowing);
  };
  return [...summary.totals]
    .sort((a, b) => b.orders - a.orders)
    .map((total) => {
      const isOpen = total.currency === openCurrency;
      return (
        <Stack key={total.currency} gap="lg" aria-busy={isBehind} style={isBehind && styles.behind}>
          <CurrencyTotal
            total={total}
            isOpen={isOpen}
            onPress={() => setOpenCurrency(isOpen ? undefined : total.currency)}
          />
          {isOpen && <Breakdown summary={summary} total={total} onNarrow={showOrders} />}
        </Stack>
      );
    });
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  total: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.accentTint },
  behind: { opacity: 0.4 },
}));
