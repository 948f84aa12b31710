import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useMarketStats } from '@/hooks/market/useMarketStats';
import { useCompany } from '@/hooks/session';
import { makeStyles, useIsSmallPhone, useIsWide } from '@/styles/theme';
import { formatMoney, formatNumber } from '@/utils/numbers';
import { openCompare } from './links';

const UNKNOWN = '–';
const count = (value: number | undefined) => (value === undefined ? UNKNOWN : formatNumber(value));

interface StatCardProps {
  name: string;
  label: string;
  value: string;
  /** Of the row's width. */
  share: number;
  onPress?: () => void;
}

function StatCard({ name, label, value, share, onPress }: StatCardProps) {
  const styles = useStyles();
  const small = useIsSmallPhone();
  const frame = { testID: `stat-${name}`, style: [styles.card, { flex: share }] };
  const content = (
    <>
      <View style={styles.figure}>
        <AppText
          variant={small ? 'strong' : 'heading'}
          weight="bold"
          color="accent"
          figures
          numberOfLines={1}
          adjustsFontSizeToFit
          grow
          testID={`stat-${name}-value`}
        >
          {value}
        </AppText>
        {onPress && !small && <Icon name="chevron-right" size={16} />}
      </View>
      <AppText variant="caption" color="secondary" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...frame} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame} accessible>
      {content}
    </View>
  );
}

export function StatCards() {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const wide = useIsWide();
  const { currency } = useCompany();
  const productName = useProductName();
  const { liveOffers, suppliersToday, topProduct, openTenders } = useMarketStats();
  const lowest = topProduct === null ? 0 : topProduct?.lowestPricePerKg;
  return (
    <View style={styles.cards}>
      <StatCard name="offers" label={t('stats.liveOffers')} value={count(liveOffers)} share={22} />
      <StatCard
        name="suppliers"
        share={30}
        label={t(wide ? 'stats.suppliersWide' : 'stats.suppliers')}
        value={count(suppliersToday)}
      />
      <StatCard
        name="lowest"
        share={28}
        label={topProduct ? t('stats.lowestOf', { product: productName(topProduct.productId) }) : t('stats.lowest')}
        value={lowest ? formatMoney(lowest, currency) : count(lowest ?? undefined)}
        onPress={topProduct ? () => openCompare(topProduct.productId) : undefined}
      />
      <StatCard
        name="tenders"
        share={20}
        label={t(wide ? 'stats.tendersWide' : 'stats.tenders')}
        value={count(openTenders)}
        onPress={() => router.push('/tenders')}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  cards: { flexDirection: 'row', gap: space.xs },
  card: {
    paddingLeft: 6,
    paddingRight: 2,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  figure: { flexDirection: 'row', alignItems: 'center' },
}));
