import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Given (true or false), the chip is a checkbox; left out, a button. */
  selected?: boolean;
  onPress?: () => void;
  /** Makes it an active filter, which a tap removes. */
  onRemove?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, icon, selected, onPress, onRemove, disabled, testID }: ChipProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const active = selected || onRemove !== undefined;
  const leading = selected ? 'check' : icon;
  return (
    <Touchable
      feedback="fade"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={onRemove ? t('remove', { label }) : label}
      onPress={() => (onRemove ?? onPress)?.()}
      disabled={disabled}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.chip, active && styles.active]}>
        {leading && <Icon name={leading} size={16} color={active ? 'accent' : 'secondary'} />}
        <AppText
          variant={active ? 'label' : 'small'}
          color={active ? 'accent' : 'default'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {onRemove && <Icon name="close" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, sizes }) => ({
  target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.tones.accent.tint },
  label: { flexShrink: 1 },
}));
