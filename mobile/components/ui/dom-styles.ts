import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

// On the web, `StyleSheet` is also the function that resolves styles for the DOM. React Native's types don't say so.
const resolve = StyleSheet as unknown as (styles: StyleProp<TextStyle | ViewStyle>) => [string, CSSProperties | null];

/** Web only: the props that give a bare DOM element these styles. */
export function domStyles(styles: StyleProp<TextStyle | ViewStyle>) {
  const [className, style] = resolve(styles);
  return { className, style: style ?? undefined };
}
