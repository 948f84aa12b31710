import { View } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { CountBubble } from './CountBubble';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  /** Names the whole control for screen readers. */
  label?: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few exclusive choices side by side. Each has the role `tab`. */
export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            feedback="fade"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <AppText variant="label" color={selected ? 'accent' : 'secondary'} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
              <CountBubble count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, sizes, shadows, scheme }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.panel },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.target, minWidth: sizes.target, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.panel,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.tones.accent.tint : colors.card,
    borderColor: colors.accent,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
}));
