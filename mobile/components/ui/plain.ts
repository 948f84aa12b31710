import type { CSSProperties, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FontWeight, TextVariant } from '@/styles/tokens';
import type { TextColor } from './AppText';

export interface PlainTextProps {
  variant: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  figures?: boolean;
  /** How it fits its line: `fill` has only the free width, `grow` adds that to its own, and `shrink` gives way. */
  fit?: keyof typeof PLAIN_FITS;
  testID?: string;
  children?: ReactNode;
}

export interface PlainGlyphProps {
  /** A character of the icon font. */
  glyph: string;
  size: number;
  color: string;
}

/** On the web it goes to the browser as it is, so it may hold only what CSS has too. */
type PlainStyle = ViewStyle & { [Key in Exclude<keyof ViewStyle, keyof CSSProperties>]?: never };

export interface PlainBoxProps {
  style?: StyleProp<PlainStyle>;
  testID?: string;
  children?: ReactNode;
}

export interface PlainButtonProps extends Omit<PlainBoxProps, 'testID'> {
  /** Read out in place of its content. */
  label?: string;
  hint?: string;
  expanded?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export const PLAIN_LINE = { flexDirection: 'row', alignItems: 'center', gap: 6 } as const;

export const PLAIN_FITS = {
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  grow: { flexGrow: 1, flexShrink: 0 },
  shrink: { flexShrink: 1 },
} as const;
