import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/styles/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free room of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    />
  );
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
