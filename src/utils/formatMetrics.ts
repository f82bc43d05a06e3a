import { format as createNumberFormat } from 'd3-format';

import type { DistanceUnit } from '@/src/types/settings';

import { convertDistance, convertElevation, convertPace } from './units';

/** A formatted number and its unit, kept apart because they are set in different type. */
export type Quantity = { value: string; unit: string };

export const formatInteger = createNumberFormat(',.0f');

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

function formatMinutesAndSeconds(wholeSeconds: number): string {
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}

/** Formats as m:ss, or h:mm:ss from one hour on. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  const hours = Math.floor(wholeSeconds / 3600);
  const minutesAndSeconds = formatMinutesAndSeconds(wholeSeconds % 3600);
  return hours > 0 ? `${hours}:${minutesAndSeconds.padStart(5, '0')}` : minutesAndSeconds;
}

export function formatDistance(distanceM: number, unit: DistanceUnit, decimalCount = 2): Quantity {
  const formatDecimal = createNumberFormat(`,.${decimalCount}f`);
  return { value: formatDecimal(convertDistance(distanceM, unit)), unit };
}

export function formatPace(paceSecPerKm: number, unit: DistanceUnit): Quantity {
  const wholeSeconds = Math.round(convertPace(paceSecPerKm, unit));
  return { value: formatMinutesAndSeconds(wholeSeconds), unit: `/${unit}` };
}

export function formatElevation(elevationM: number, unit: DistanceUnit): Quantity {
  return {
    value: formatInteger(convertElevation(elevationM, unit)),
    unit: unit === 'mi' ? 'ft' : 'm',
  };
}

export function formatHeartRate(bpm: number): Quantity {
  return { value: formatInteger(bpm), unit: 'bpm' };
}

export function formatEnergy(energyKcal: number): Quantity {
  return { value: formatInteger(energyKcal), unit: 'kcal' };
}

export function joinQuantity({ value, unit }: Quantity): string {
  return unit ? `${value} ${unit}` : value;
}

/** Formats "1 run" or "12 runs". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
