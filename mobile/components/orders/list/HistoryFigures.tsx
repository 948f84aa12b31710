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

interface CurrencyTotalProps {
  total: OrderFigures;
  /** The currency of most orders has the large figure. */
  isMain: boolean;
  isOpen: boolean;
  onPress: () => void;
}

function CurrencyTotal({ total, isMain, isOpen, onPress }: CurrencyTotalProps) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const count = t('finishedOrders', { count: total.orders });
  return (
    <Touchable testID="order-totals" aria-expanded={isOpen} onPress={onPress} style={styles.total}>
      <Row>
        <Stack gap="none" grow>
          {isMain && (
            <AppText variant="caption" color="secondary">
              {dotted(t(`figures.${total.side}`), count)}
            </AppText>
          )}
          <AppText variant={isMain ? 'title' : 'strong'} figures>
            {formatMoney(total.amount, total.currency)}
            {!isMain && <AppText variant="caption" color="secondary">{`  ${count}`}</AppText>}
          </AppText>
          <AppText variant={isMain ? 'small' : 'caption'}>{volumeText(total)}</AppText>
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
    .map((total, position) => {
      const isOpen = total.currency === openCurrency;
      return (
        <Stack key={total.currency} gap="lg" aria-busy={isBehind} style={isBehind && styles.behind}>
          <CurrencyTotal
            total={total}
            isMain={position === 0}
            isOpen={isOpen}
            onPress={() => setOpenCurrency(isOpen ? undefined : total.currency)}
          />
          {isOpen && <Breakdown summary={summary} total={total} onNarrow={showOrders} />}
        </Stack>
      );
    });
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  total: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  behind: { opacity: 0.4 },
}));
