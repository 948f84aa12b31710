import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '@/styles/theme';

export interface ChartSpec {
  kind: 'line' | 'bar';
  /** What the chart shows, for screen readers. */
  label: string;
  /** `x` is a category's name, or a date on a time axis. */
  points: { x: string | Date; y: number }[];
  formatY: (value: number) => string;
  formatDate?: (date: Date) => string;
  /** Holds each value until the next, as a price does. */
  stepped?: boolean;
  /** Dashed levels to compare a line with. */
  levels?: { y: number; label: string }[];
}

function paddedRange(values: number[]): [number, number] {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const margin = Math.max((high - low) * 0.2, high * 0.04);
  return [Math.max(0, low - margin), high + margin];
}

export function ChartCanvas(props: ChartSpec & { width: number; height: number }) {
  const { kind, label, points, formatY, formatDate, stepped, levels = [], width, height } = props;
  const { colors, fonts } = useTheme();
  const shared = {
    data: points,
    xKey: 'x' as const,
    yKey: 'y' as const,
    width,
    height,
    accessibilityLabel: label,
    formatYLabel: formatY,
    formatXLabel: (x: string | number | Date) => (formatDate ? formatDate(new Date(x)) : String(x)),
    showHorizontalGridLines: true,
    theme: {
      background: colors.background,
      plotBackground: colors.background,
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.textSecondary,
      series: [colors.accent],
      typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
    },
  };
  if (kind === 'bar') return <BarChart {...shared} barRadius={4} />;
  return (
    <LineChart
      {...shared}
      area
      showDots={!stepped}
      curve={stepped ? 'step' : 'linear'}
      yDomain={paddedRange([...points, ...levels].map(({ y }) => y))}
      referenceLines={levels.map((level) => ({
        ...level,
        labelPosition: 'start',
        color: colors.textSecondary,
        strokeDasharray: [4, 4],
      }))}
    />
  );
}
