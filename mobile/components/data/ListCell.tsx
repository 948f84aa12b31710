import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a row's size a moment late, and FlashList 2.0 throws if the list has become shorter meanwhile.
 * This cell hands the size to the row that it holds by then, if any.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => (current.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => current.current?.(event)}>
      {children}
    </View>
  );
}
