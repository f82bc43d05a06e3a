import { createChartGeometry } from '@/src/features/charts/chartGeometry';
import type { RunChart } from '@/src/features/charts/runCharts';
import type { DistanceUnit } from '@/src/types/settings';

import { InteractiveChart, Y_AXIS_WIDTH } from './InteractiveChart';
import { useSectionWidth } from './useSectionWidth';

const PLOT_HEIGHT = 112;

/** Builds the geometry outside the component that holds the touch state, so a drag reuses it. */
export function ChartSection({ chart, unit }: { chart: RunChart; unit: DistanceUnit }) {
  const size = { width: useSectionWidth() - Y_AXIS_WIDTH, height: PLOT_HEIGHT };
  const geometry = createChartGeometry({ ...chart, unit, size });
  return <InteractiveChart chart={chart} unit={unit} geometry={geometry} size={size} />;
}
