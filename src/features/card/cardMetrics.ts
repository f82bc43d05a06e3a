import type { CardBlock, CardMetric, CardScene } from '@/src/types/card';
import { joinQuantity } from '@/src/utils/formatMetrics';

/** The metrics that a new card shows. */
export const DEFAULT_METRICS: readonly CardMetric[] = [
  'distance',
  'pace',
  'duration',
  'calories',
  'heartRate',
  'route',
];

export const CARD_METRICS: readonly CardMetric[] = [
  ...DEFAULT_METRICS,
  'date',
  'elevationGain',
  'cadence',
  'splits',
  'elevationProfile',
  'caption',
];

export const METRIC_NAMES: Record<CardMetric, string> = {
  distance: 'Distance',
  pace: 'Pace',
  duration: 'Time',
  calories: 'Calories',
  heartRate: 'Heart rate',
  route: 'Route',
  date: 'Date',
  elevationGain: 'Elev. gain',
  cadence: 'Cadence',
  splits: 'Splits',
  elevationProfile: 'Elev. profile',
  caption: 'Caption',
};

export function hasMetricValue(metric: CardMetric, { content, caption }: CardScene): boolean {
  return metric === 'caption' ? caption !== '' : content[metric] !== undefined;
}

/** Returns the blocks that are drawn. */
export function getVisibleBlocks(blocks: CardBlock[], scene: CardScene): CardBlock[] {
  return blocks.filter(({ visible, metric }) => visible && hasMetricValue(metric, scene));
}

/** Returns an accessibility label such as "Distance, 5.00 km". */
export function describeBlock(metric: CardMetric, { content, caption }: CardScene): string {
  const name = METRIC_NAMES[metric];
  const value = metric === 'caption' ? caption : content[metric];
  if (!value) return name;
  if (typeof value === 'string') return `${name}, ${value}`;
  return 'unit' in value ? `${name}, ${joinQuantity(value)}` : name;
}
