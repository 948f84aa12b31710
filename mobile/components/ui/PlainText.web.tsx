// Bare DOM elements. react-native-web sets up layout, press and ref handling for each Text and View, which is most of
// the work of drawing a screenful of offers.
import type { CSSProperties, ReactNode } from 'react';
import { ICON_FONT } from '@/styles/fonts';
import { useTheme } from '@/styles/theme';
import { resolveTextColor } from './AppText';
import { PLAIN_FITS, PLAIN_LINE, type PlainGlyphProps, type PlainTextProps } from './plain';
import classes from './plain.module.css';

const LINE = { display: 'flex', ...PLAIN_LINE };

/** React passes over a style that is the same object as before. */
const textStyles = new Map<string, CSSProperties>();

export function PlainText({ variant, color = 'default', weight, figures, fit, testID, children }: PlainTextProps) {
  const { scheme, colors, fonts, typography } = useTheme();
  const key = `${scheme} ${variant} ${color} ${weight} ${figures} ${fit}`;
  if (!textStyles.has(key)) {
    const { fontSize, lineHeight, fontFamily } = typography[variant];
    textStyles.set(key, {
      fontFamily: `${weight ? fonts[weight] : fontFamily}, sans-serif`,
      fontSize,
      lineHeight: `${lineHeight}px`,
      color: resolveTextColor(colors, color),
      ...(figures && { fontVariantNumeric: 'tabular-nums' }),
      ...(fit && { overflow: 'hidden', ...PLAIN_FITS[fit] }),
    });
  }
  return (
    <span data-testid={testID} className={classes.text} style={textStyles.get(key)}>
      {children}
    </span>
  );
}

export function PlainLine({ children }: { children: ReactNode }) {
  return <div style={LINE}>{children}</div>;
}

export function PlainGlyph({ glyph, size, color }: PlainGlyphProps) {
  // Its size is fixed, so nothing moves when the font arrives.
  const style = { font: `${size}px/1 ${ICON_FONT}`, width: size, color, flexShrink: 0 };
  return (
    <span aria-hidden style={style}>
      {glyph}
    </span>
  );
}
