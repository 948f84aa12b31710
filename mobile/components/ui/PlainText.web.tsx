// Bare DOM elements. react-native-web sets up layout, press and ref handling for each Text and View, which is most of
// the work of drawing a screenful of offers.
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { ICON_FONT } from '@/styles/fonts';
import { useTheme } from '@/styles/theme';
import { resolveTextColor } from './AppText';
import { domStyles } from './dom-styles';
import { PLAIN_FITS, PLAIN_LINE, type PlainGlyphProps, type PlainTextProps } from './plain';

const classOf = (style: TextStyle) => domStyles(StyleSheet.create({ style }).style).className;

const LINE = classOf({ display: 'flex', ...PLAIN_LINE });
const ONE_LINE = { whiteSpace: 'nowrap', textOverflow: 'ellipsis', textAlign: 'left', flexShrink: 0 } as const;

const classes = new Map<string, string>();

export function PlainText({ variant, color = 'default', weight, figures, fit, testID, children }: PlainTextProps) {
  const { scheme, colors, fonts, typography } = useTheme();
  const key = `${scheme} ${variant} ${color} ${weight} ${figures} ${fit}`;
  if (!classes.has(key)) {
    const style: TextStyle = {
      ...ONE_LINE,
      ...typography[variant],
      fontFamily: `${weight ? fonts[weight] : typography[variant].fontFamily}, sans-serif`,
      color: resolveTextColor(colors, color),
      ...(figures && { fontVariant: ['tabular-nums'] }),
      ...(fit && { overflow: 'hidden', ...PLAIN_FITS[fit] }),
    };
    classes.set(key, classOf(style));
  }
  return (
    <span data-testid={testID} className={classes.get(key)}>
      {children}
    </span>
  );
}

export function PlainLine({ children }: { children: ReactNode }) {
  return <div className={LINE}>{children}</div>;
}

export function PlainGlyph({ glyph, size, color }: PlainGlyphProps) {
  // Its size is fixed, so nothing moves when the font arrives.
  const style = { fontFamily: ICON_FONT, fontSize: size, lineHeight: 1, width: size, color, flexShrink: 0 };
  return (
    <span aria-hidden style={style}>
      {glyph}
    </span>
  );
}
