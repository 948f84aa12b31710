import type { IconShape, IconTint } from '@fruit/domain/catalog/icons';
import { memo } from 'react';
import { useProducts } from '@/hooks/catalog/useProducts';
import { produceDetails, produceTints } from '@/styles/produce';
import { ICON_DRAWINGS } from './icon-drawings';
import { G, Path, Svg } from './svg';

const RIGID = { flexShrink: 0 };

/** Drawn in code, because each platform has other emoji and most produce has none. Decoration only. */
export const ProductIcon = memo(function ProductIcon({ productId, size = 28 }: { productId: string; size?: number }) {
  const [shape, tint] = (useProducts().get(productId)?.icon.split(':') ?? []) as [IconShape?, IconTint?];
  const drawing = shape && ICON_DRAWINGS[shape];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32" style={RIGID}>
      {drawing && tint && (
        <G stroke={produceDetails.outline} strokeWidth={1} strokeLinejoin="round" strokeLinecap="round">
          {drawing.behind && <Path d={drawing.behind} fill={produceDetails.foliage} />}
          <Path d={drawing.body} fill={produceTints[tint]} />
          {drawing.flesh && <Path d={drawing.flesh} fill={produceDetails.flesh} />}
          {drawing.stone && <Path d={drawing.stone} fill={produceDetails.stone} />}
          {drawing.foliage && <Path d={drawing.foliage} fill={produceDetails.foliage} />}
          {drawing.lines && <Path d={drawing.lines} fill="none" strokeWidth={1.2} />}
        </G>
      )}
    </Svg>
  );
});
