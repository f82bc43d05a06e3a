import { format as createNumberFormat } from 'd3-format';

import type { DistanceUnit } from '@/src/types/settings';
import type { DynamicsSummary, StageKind, Workout } from '@/src/types/workout';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatEnergy,
  formatHeartRate,
  formatInteger,
  formatPace,
  type Quantity,
} from '@/src/utils/formatMetrics';
import { convertElevation, getPaceSecPerKm } from '@/src/utils/units';

export type HeadlineMetricKey =
  'distance' | 'duration' | 'pace' | 'heartRate' | 'elevationGain' | 'calories';

export type DynamicsMetricKey =
  'cadence' | 'strideLength' | 'power' | 'groundContact' | 'verticalOscillation';

export type RunMetric<Key extends string = string> = {
  key: Key;
  label: string;
  quantity: Quantity;
};

export const STAGE_NAMES: Record<StageKind, string> = {
  warmup: 'Warm-up',
  work: 'Work',
  recovery: 'Recovery',
  cooldown: 'Cool-down',
};

const CENTIMETERS_PER_INCH = 2.54;

const formatOneDecimal = createNumberFormat('.1f');
const formatTwoDecimals = createNumberFormat('.2f');

/** Returns no metric for a null `value`. */
function createMetric<Key extends string>(
  key: Key,
  label: string,
  value: number | null,
  format: (value: number) => Quantity,
): RunMetric<Key>[] {
  return value === null ? [] : [{ key, label, quantity: format(value) }];
}

/** The metrics that have a value, in display order. Only an elevation gain can be zero. */
export function getHeadlineMetrics(
  workout: Workout,
  unit: DistanceUnit,
): RunMetric<HeadlineMetricKey>[] {
  const { distanceM, durationSec, avgHeartRate, elevationGainM, energyKcal } = workout;
  const paceSecPerKm = getPaceSecPerKm(durationSec, distanceM);
  return [
    ...createMetric('distance', 'Distance', distanceM || null, (m) => formatDistance(m, unit)),
    ...createMetric('duration', 'Time', durationSec, (sec) => ({
      value: formatDuration(sec),
      unit: '',
    })),
    ...createMetric('pace', 'Pace', paceSecPerKm, (pace) => formatPace(pace, unit)),
    ...createMetric('heartRate', 'Heart rate', avgHeartRate || null, formatHeartRate),
    ...createMetric('elevationGain', 'Elev. gain', elevationGainM, (m) => formatElevation(m, unit)),
    ...createMetric('calories', 'Calories', energyKcal || null, formatEnergy),
  ];
}

/** The recorded dynamics, in display order. Miles bring feet and inches with them. */
export function getDynamicsMetrics(
  dynamics: DynamicsSummary | null,
  unit: DistanceUnit,
): RunMetric<DynamicsMetricKey>[] {
  if (!dynamics) return [];
  const formatIntegerIn = (symbol: string) => (value: number) => ({
    value: formatInteger(value),
    unit: symbol,
  });
  const formatStride = (lengthM: number) => ({
    ...formatElevation(lengthM, unit),
    value: formatTwoDecimals(convertElevation(lengthM, unit)),
  });
  const formatOscillation = (heightCm: number) =>
    unit === 'mi'
      ? { value: formatOneDecimal(heightCm / CENTIMETERS_PER_INCH), unit: 'in' }
      : { value: formatOneDecimal(heightCm), unit: 'cm' };
  const { avgCadenceSpm, avgStrideLengthM, avgPowerW } = dynamics;
  const { avgGroundContactMs, avgVerticalOscillationCm } = dynamics;

  return [
    ...createMetric('cadence', 'Cadence', avgCadenceSpm, formatIntegerIn('spm')),
    ...createMetric('strideLength', 'Stride', avgStrideLengthM, formatStride),
    ...createMetric('power', 'Power', avgPowerW, formatIntegerIn('W')),
    ...createMetric('groundContact', 'Contact', avgGroundContactMs, formatIntegerIn('ms')),
    ...createMetric(
      'verticalOscillation',
      'Vert. osc.',
      avgVerticalOscillationCm,
      formatOscillation,
    ),
  ];
}

/** Formats "+12", "−3" or "0" in metres or feet. */
export function formatElevationChange(deltaM: number, unit: DistanceUnit): Quantity {
  const quantity = formatElevation(deltaM, unit);
  const isClimb = deltaM > 0 && quantity.value !== '0';
  return isClimb ? { ...quantity, value: `+${quantity.value}` } : quantity;
}

export function formatRunType({ isIndoor }: Workout): string {
  return isIndoor ? 'Indoor run' : 'Outdoor run';
}
