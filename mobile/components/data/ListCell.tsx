import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const ROW_IS_GONE = 'index out of bounds';

/**
 * FlashList 2.0 drops rows' layouts while it renders a shorter list, and throws when the size of such a row is
 * reported a moment later. That size is of no use any more, so this cell lets it go.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  function reportSize(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message.startsWith(ROW_IS_GONE))) throw error;
    }
  }
  return (
    <View ref={ref} style={style} onLayout={reportSize}>
      {children}
    </View>
  );
}
