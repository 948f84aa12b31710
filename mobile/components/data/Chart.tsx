import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import type { ChartSpec } from './ChartCanvas';
import { Loading } from './Loading';

// Offline, the chart's code may be out of reach; the screen around it must survive that.
const ChartCanvas = lazy(() =>
  import('./drawings').then(
    (drawings) => ({ default: drawings.ChartCanvas }),
    () => ({ default: () => <View /> }),
  ),
);

/** A line or bar chart as wide as its parent. The chart library loads on first use. */
export function Chart({ height = 200, ...spec }: ChartSpec & { height?: number }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height, justifyContent: 'center' }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Suspense fallback={<Loading small />}>
        {width > 0 && <ChartCanvas {...spec} width={width} height={height} />}
      </Suspense>
    </View>
  );
}
