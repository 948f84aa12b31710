import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/styles/theme';
import { AppText, resolveTextColor, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onAccent',
  secondary: 'default',
  outline: 'accent',
  text: 'accent',
  danger: 'onDanger',
  dangerOutline: 'danger',
} satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof labelColors;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Its share of a row's width. */
  flex?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy, disabled, compact, flex } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = labelColors[variant];
  return (
    <Touchable
      feedback="fade"
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={props.accessibilityLabel ?? label}
      testID={props.testID}
      style={[styles.base, styles[variant], compact && styles.compact, flex !== undefined && { flex }, props.style]}
    >
      {busy ? (
        <ActivityIndicator color={resolveTextColor(colors, color)} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={compact ? 'label' : 'strong'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, sizes }) => ({
  base: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.target, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tones.neutral.tint },
  outline: { borderWidth: 1, borderColor: colors.accent },
  text: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
}));
