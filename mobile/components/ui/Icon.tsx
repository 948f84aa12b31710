import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import { useTheme } from '@/styles/theme';
import { resolveTextColor, type TextColor } from './AppText';
import { PlainGlyph } from './PlainText';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/**
 * Decoration only: the control or text beside it carries the label. The font loads at start-up, which spares each icon
 * the check and the second drawing that the library's own component does.
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  const tint = color === 'accent' ? colors.accent : resolveTextColor(colors, color);
  return <PlainGlyph glyph={String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))} size={size} color={tint} />;
});
