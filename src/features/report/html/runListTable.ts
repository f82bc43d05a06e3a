import { max } from 'd3-array';
import { format } from 'date-fns/format';

import { formatRunType } from '@/src/features/workouts/runMetrics';
import type { ReportContext } from '@/src/types/report';
import { formatClockTime } from '@/src/utils/formatDates';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPace,
  joinQuantity,
} from '@/src/utils/formatMetrics';
import { getPaceSecPerKm } from '@/src/utils/units';

import type { PeriodEntry } from '../periodBests';
import { html } from './markup';
import { formatOptional, renderBar, type Table } from './table';

type RunListInput = Pick<ReportContext, 'settings' | 'locale'> & {
  entries: PeriodEntry[];
  getPageNumber: (entry: PeriodEntry) => number;
};

function describeEntry({ workout, isReadable }: PeriodEntry): string {
  if (!isReadable) return 'No details';
  return workout.hasIntervals ? 'Intervals' : formatRunType(workout);
}

export function createRunListTable(input: RunListInput): Table<PeriodEntry> {
  const { entries, settings, locale, getPageNumber } = input;
  const { unit } = settings;
  const maxDistanceM = max(entries, ({ workout }) => workout.distanceM);
  return {
    title: 'Runs',
    note: 'newest first',
    rows: entries,
    columns: [
      {
        header: 'Date',
        width: 100,
        isLeftAligned: true,
        getCell: ({ workout }) =>
          html`<div class="strong">${format(workout.start, 'EEE d MMM yyyy')}</div>`,
      },
      {
        header: 'Start',
        width: locale.uses24HourClock ? 46 : 60,
        isLeftAligned: true,
        getCell: ({ workout }) => formatClockTime(workout.start, locale.uses24HourClock),
      },
      {
        header: 'Type',
        width: 66,
        isLeftAligned: true,
        getCell: (entry) => html`<div class="text">${describeEntry(entry)}</div>`,
      },
      {
        header: 'Distance',
        width: 64,
        getCell: ({ workout }) =>
          formatOptional(workout.distanceM || null, (m) => joinQuantity(formatDistance(m, unit))),
      },
      {
        header: '',
        getCell: ({ workout: { distanceM } }) =>
          distanceM && maxDistanceM ? renderBar(distanceM / maxDistanceM) : '',
      },
      { header: 'Time', width: 60, getCell: ({ workout }) => formatDuration(workout.durationSec) },
      {
        header: 'Pace',
        width: 72,
        getCell: ({ workout }) =>
          formatOptional(getPaceSecPerKm(workout.durationSec, workout.distanceM), (pace) =>
            joinQuantity(formatPace(pace, unit)),
          ),
      },
      {
        header: 'bpm',
        width: 40,
        getCell: ({ workout }) => formatOptional(workout.avgHeartRate, formatInteger),
      },
      {
        header: 'Gain',
        width: 62,
        getCell: ({ workout }) =>
          formatOptional(workout.elevationGainM, (m) => joinQuantity(formatElevation(m, unit))),
      },
      { header: 'Page', width: 42, getCell: getPageNumber },
    ],
  };
}
