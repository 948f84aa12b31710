import { remembering } from '@fruit/domain/remembering';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/styles/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
}

// Everything is in a style sheet, since on the web a plain style object is compiled again on every render.
const sheetOf = (style: ViewStyle) => StyleSheet.create({ style }).style;
const gapStyle = remembering((gap: Space) => sheetOf({ gap: space[gap] }));
const alignStyle = remembering((alignItems: StackProps['align']) => sheetOf({ alignItems }));
const justifyStyle = remembering((justifyContent: StackProps['justify']) => sheetOf({ justifyContent }));
const styles = StyleSheet.create({ grow: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[gapStyle(gap), align && alignStyle(align), justify && justifyStyle(justify), grow && styles.grow, style]}
    />
  );
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}
