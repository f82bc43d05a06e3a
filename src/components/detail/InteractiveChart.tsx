import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { colors, spacing } from '@/constants/theme';
import { ChartCursor } from '@/src/components/charts/ChartCursor';
import { ChartPlot } from '@/src/components/charts/ChartPlot';
import type { ChartKind } from '@/src/features/charts/chartAxes';
import type { ChartGeometry } from '@/src/features/charts/chartGeometry';
import { describeChart, findNearestIndex, getReadout } from '@/src/features/charts/chartReadout';
import type { RunChart } from '@/src/features/charts/runCharts';
import type { Size } from '@/src/types/geometry';
import type { DistanceUnit } from '@/src/types/settings';

import { ChartReadout } from './ChartReadout';
import { DetailSection } from './DetailSection';
import { useChartScrubber } from './useChartScrubber';

type InteractiveChartProps = {
  chart: RunChart;
  unit: DistanceUnit;
  geometry: ChartGeometry;
  size: Size;
};

export const Y_AXIS_WIDTH = 36;
const X_AXIS_HEIGHT = 20;

const CHART_COLORS: Record<ChartKind, string> = {
  pace: colors.accent,
  heartRate: colors.heartRate,
  elevation: colors.elevation,
};

/** A chart whose header shows the value under the finger. */
export function InteractiveChart({ chart, unit, geometry, size }: InteractiveChartProps) {
  const { gesture, touchX } = useChartScrubber();
  const color = CHART_COLORS[chart.kind];
  const index = touchX === null ? null : findNearestIndex(geometry.points, touchX);

  return (
    <DetailSection
      title={chart.title}
      summary={chart.summary}
      headerOverlay={
        index !== null && <ChartReadout readout={getReadout(chart, index, unit)} color={color} />
      }
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={describeChart(chart, unit)} style={styles.plot}>
          <ChartPlot geometry={geometry} size={size} color={color} />
          {index !== null && <ChartCursor point={geometry.points[index]} color={color} />}
        </View>
      </GestureDetector>
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: spacing.xs, marginLeft: Y_AXIS_WIDTH, marginBottom: X_AXIS_HEIGHT },
});
