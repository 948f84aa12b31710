// Bare DOM elements. react-native-web sets up layout, press and ref handling for each Text and View, which is most of
// the work of drawing a screenful of offers.
import type { CSSProperties, ReactNode } from 'react';
import { useTheme } from '@/styles/theme';
import { resolveTextColor } from './AppText';
import { PLAIN_FITS, PLAIN_LINE, type PlainTextProps } from './plain';

const LINE: CSSProperties = { display: 'flex', ...PLAIN_LINE };
const CUT_SHORT: CSSProperties = { overflow: 'hidden', textOverflow: 'ellipsis' };

/** React compares a style only when it is another object than before. */
const styles = new Map<string, CSSProperties>();

export function PlainText({ variant, color = 'default', weight, figures, fit, testID, children }: PlainTextProps) {
  const { scheme, colors, fonts, typography } = useTheme();
  const key = `${scheme} ${variant} ${color} ${weight} ${figures} ${fit}`;
  if (!styles.has(key)) {
    const { fontFamily, fontSize, lineHeight } = typography[variant];
    styles.set(key, {
      fontFamily: `${weight ? fonts[weight] : fontFamily}, sans-serif`,
      fontSize,
      lineHeight: `${lineHeight}px`,
      color: resolveTextColor(colors, color),
      fontVariantNumeric: figures ? 'tabular-nums' : 'normal',
      whiteSpace: 'nowrap',
      // Inside a button it would inherit centring.
      textAlign: 'start',
      ...(fit ? { ...CUT_SHORT, ...PLAIN_FITS[fit] } : { flexShrink: 0 }),
    });
  }
  return (
    <span data-testid={testID} style={styles.get(key)}>
      {children}
    </span>
  );
}

export function PlainLine({ children }: { children: ReactNode }) {
  return <div style={LINE}>{children}</div>;
}
