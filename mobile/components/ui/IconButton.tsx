import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import type { TextColor } from './AppText';
import { CountBubble } from './CountBubble';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  color?: TextColor;
  /** Draws a tinted disc behind the icon, as in a card's footer. */
  tone?: Tone;
  count?: number;
  busy?: boolean;
  disabled?: boolean;
  expanded?: boolean;
  testID?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color = 'accent', tone, count = 0, busy, disabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={props.expanded}
      onPress={() => onPress()}
      disabled={disabled || busy}
      testID={props.testID}
      style={styles.target}
    >
      <View style={[styles.disc, tone && { backgroundColor: colors.tones[tone].tint }]}>
        {busy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name={icon} size={tone ? 20 : 24} color={tone ?? color} />
        )}
      </View>
      {count > 0 && <CountBubble count={count} style={styles.count} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, sizes }) => ({
  target: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 36, height: 36, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 2, right: 0 },
}));
