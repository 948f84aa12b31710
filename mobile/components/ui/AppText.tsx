import { Text, type TextProps, type TextStyle } from 'react-native';
import type { Colors, Tone } from '@/styles/colors';
import { useTheme } from '@/styles/theme';
import { fonts, typography, type FontWeight, type TextVariant } from '@/styles/tokens';

export type TextColor = 'default' | 'secondary' | 'onAccent' | 'onDanger' | 'onInverse' | Tone;

export function resolveTextColor(colors: Colors, color: TextColor): string {
  if (color === 'default') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'onAccent' || color === 'onDanger' || color === 'onInverse') return colors[color];
  return colors.tones[color].text;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures, so that prices and quantities line up. */
  figures?: boolean;
  /** Takes the free width of a row, and wraps or truncates within it. */
  grow?: boolean;
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };
const growing: TextStyle = { flex: 1 };

export function AppText({
  variant = 'body',
  color = 'default',
  weight,
  align,
  figures,
  grow,
  style,
  ...rest
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        typography[variant],
        { color: resolveTextColor(colors, color) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        figures && tabular,
        grow && growing,
        style,
      ]}
    />
  );
}
