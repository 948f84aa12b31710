import type { ReactNode } from 'react';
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

export const PLAIN_LINE = { flexDirection: 'row', alignItems: 'center', gap: 6 } as const;

export const PLAIN_FITS = {
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 0 },
  shrink: { flexShrink: 1 },
} as const;
