import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ICON_FONT } from '@/styles/fonts';
import { AppText } from './AppText';
import { PLAIN_FITS, PLAIN_LINE, type PlainGlyphProps, type PlainTextProps } from './plain';

/** One line of text that takes no events, for dense lists. Its web twin is far cheaper to draw than a `Text`. */
export function PlainText({ fit, ...props }: PlainTextProps) {
  return <AppText {...props} numberOfLines={1} style={fit && PLAIN_FITS[fit]} />;
}

/** Plain texts side by side. */
export function PlainLine({ children }: { children: ReactNode }) {
  return <View style={PLAIN_LINE}>{children}</View>;
}

export function PlainGlyph({ glyph, size, color }: PlainGlyphProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontFamily: ICON_FONT, fontSize: size, color }}>
      {glyph}
    </Text>
  );
}
