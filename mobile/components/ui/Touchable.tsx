import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '@/styles/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** How a press shows: a grey ground for rows, fading for controls that have a colour of their own. */
  feedback?: 'shade' | 'fade';
}

// react-native-web would hold the pressed look back by 50 ms, which phones do not.
const AT_ONCE = Platform.OS === 'web' && { delayPressIn: 0 };

/** The base of all that can be tapped: a button by default, which shows when it is pressed or disabled. */
export function Touchable({ style, feedback = 'shade', disabled, ...rest }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === 'shade' ? { backgroundColor: colors.pressed } : { opacity: 0.7 };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...AT_ONCE}
      {...rest}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && { opacity: 0.45 }]}
    />
  );
}
