import { max } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';

import { paperColors } from '@/constants/paper';
import type { DistanceBuckets } from '@/src/features/periods/distanceBuckets';
import type { DistanceUnit } from '@/src/types/settings';
import { formatDistance, joinQuantity } from '@/src/utils/formatMetrics';
import { convertDistance } from '@/src/utils/units';

import { html } from './markup';
import { CONTENT_WIDTH } from './pageGeometry';
import { createBlockSection, renderSectionTitle, type Section } from './section';
import { getPlotSize, renderPlot } from './seriesChart';

const CHART_HEIGHTS = { min: 170, max: 300 };
const Y_TICK_COUNT = 4;
/** Room above the tallest bar for its value, as a factor of that value. */
const HEADROOM = 1.1;
const VALUE_GAP = 4;
const LABEL_CHARACTER_WIDTH = 6.5;
/** Larger values and narrower bars leave no room for a decimal. */
const DECIMAL_LIMITS = { distance: 100, bucketCount: 31 };

/** Returns no section when no run has a distance. */
export function createDistanceChartSections(
  { interval, buckets }: DistanceBuckets,
  unit: DistanceUnit,
): Section[] {
  const maxDistanceM = max(buckets, ({ distanceM }) => distanceM);
  if (!maxDistanceM) return [];
  const maxDistance = convertDistance(maxDistanceM, unit);
  const decimalCount =
    maxDistance < DECIMAL_LIMITS.distance && buckets.length <= DECIMAL_LIMITS.bucketCount ? 1 : 0;
  const maxLabelWidth = LABEL_CHARACTER_WIDTH * (max(buckets, ({ label }) => label.length) ?? 1);

  const section = createBlockSection(CHART_HEIGHTS, (height) => {
    const size = getPlotSize({ width: CONTENT_WIDTH, height });
    const scaleX = scaleBand(buckets.keys(), [0, size.width]).padding(0.25);
    const scaleY = scaleLinear([0, maxDistance * HEADROOM], [size.height, 0]).nice(Y_TICK_COUNT);
    const barWidth = scaleX.bandwidth();
    const getCentreX = (index: number) => (scaleX(index) ?? 0) + barWidth / 2;
    const labelStep = Math.ceil(maxLabelWidth / scaleX.step());

    const bars = buckets.map(({ distanceM }, index) => {
      if (distanceM === 0) return null;
      const x = getCentreX(index);
      const y = scaleY(convertDistance(distanceM, unit));
      const color = distanceM === maxDistanceM ? paperColors.accent : paperColors.accentMuted;
      const { value } = formatDistance(distanceM, unit, decimalCount);
      return html`<rect
          x="${x - barWidth / 2}"
          y="${y}"
          width="${barWidth}"
          height="${size.height - y}"
          rx="2"
          fill="${color}"
        />
        <text class="marker" x="${x}" y="${y - VALUE_GAP}">${value}</text>`;
    });
    const plot = renderPlot({
      size,
      marks: html`${bars}`,
      xTicks: buckets
        .map(({ label }, index) => ({ label, position: getCentreX(index) }))
        .filter((_, index) => index % labelStep === 0),
      yTicks: scaleY
        .ticks(Y_TICK_COUNT)
        .map((distance) => ({ label: String(distance), position: scaleY(distance) })),
    });
    const note = `max ${joinQuantity(formatDistance(maxDistanceM, unit, decimalCount))}`;
    return html`${renderSectionTitle(`Distance per ${interval}`, note)}${plot}`;
  });
  return [section];
}
