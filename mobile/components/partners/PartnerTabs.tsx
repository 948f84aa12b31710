import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { PartnerTab } from '@/hooks/partners/usePartnerTabs';
import { makeStyles } from '@/styles/theme';
import { formatNumber } from '@/utils/numbers';

interface PartnerTabsProps {
  counts: readonly { name: PartnerTab; count: number }[];
  tab: PartnerTab;
  onChange: (tab: PartnerTab) => void;
}

/** Each count stands over its name: side by side, four of them do not fit a small phone. */
export function PartnerTabs({ counts, tab, onChange }: PartnerTabsProps) {
  const { t } = useTranslation('partners');
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('title')} style={styles.strip}>
      {counts.map(({ name, count }) => {
        const label = t(`tabs.${name}`);
        const color = name === tab ? 'accent' : 'secondary';
        const needsAnswer = name === 'incoming' && count > 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={`${label} ${count}`}
            aria-selected={name === tab}
            onPress={() => onChange(name)}
            style={[styles.tab, name === tab && styles.selected]}
          >
            <AppText variant="heading" color={needsAnswer ? 'danger' : color} figures>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" weight="semibold" color={color} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  strip: { flexDirection: 'row', padding: 3, borderRadius: radius.md, backgroundColor: colors.panel },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.panel,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
}));
