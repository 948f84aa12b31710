import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import { useTheme } from '@/styles/theme';
import { resolveTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decoration only: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const { colors } = useTheme();
  const tint = color === 'accent' ? colors.accent : resolveTextColor(colors, color);
  return <MaterialIcons name={name} size={size} color={tint} allowFontScaling={false} aria-hidden />;
});
