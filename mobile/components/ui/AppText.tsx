import { StyleSheet, Text, type TextProps } from 'react-native';
import { TONES, type Colors, type Tone } from '@/styles/colors';
import { makeStyles } from '@/styles/theme';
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

const TEXT_COLORS: TextColor[] = ['default', 'secondary', 'onAccent', 'onDanger', 'onInverse', ...TONES];

// Everything is in a style sheet, since on the web a plain style object is compiled again on every render.
const variants = StyleSheet.create(typography);
const options = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
const useColors = makeStyles(({ colors }) =>
  Object.fromEntries(TEXT_COLORS.map((name) => [name, { color: resolveTextColor(colors, name) }])),
);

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
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        variants[variant],
        colors[color],
        weight && options[weight],
        align && options[align],
        figures && options.figures,
        grow && options.grow,
        style,
      ]}
    />
  );
}
