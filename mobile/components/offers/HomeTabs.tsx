import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/styles/theme';
import { formatNumber } from '@/utils/numbers';

interface HomeTabsProps<Name extends string> {
  tabs: readonly { name: Name; label: string; count: number | undefined; needsAnswer?: boolean }[];
  current: Name;
  onChange: (name: Name) => void;
}

/** Four long names do not fit a phone in one line, so each stands under its count. */
export function HomeTabs<Name extends string>({ tabs, current, onChange }: HomeTabsProps<Name>) {
  const { t } = useTranslation('offers');
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={t('home.lists')} style={styles.tabs}>
      {tabs.map(({ name, label, count, needsAnswer }) => {
        const selected = name === current;
        const urgent = needsAnswer && Boolean(count);
        const color = selected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count === undefined ? label : `${label}, ${formatNumber(count)}`}
            aria-selected={selected}
            onPress={() => onChange(name)}
            style={[styles.tab, label.includes(' ') ? styles.wrapping : styles.oneWord, selected && styles.selected]}
          >
            <View style={[styles.count, urgent && styles.urgent]}>
              <AppText variant="strong" weight="bold" color={urgent ? 'onAccent' : color} figures>
                {count === undefined ? '–' : formatNumber(count)}
              </AppText>
            </View>
            <AppText variant="caption" weight="semibold" color={color} align="center" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  tabs: { flexDirection: 'row', paddingHorizontal: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  wrapping: { flex: 1 },
  oneWord: { minWidth: '25%' },
  selected: { borderColor: colors.accent },
  count: { paddingHorizontal: space.sm, borderRadius: radius.round },
  urgent: { backgroundColor: colors.accent },
}));
