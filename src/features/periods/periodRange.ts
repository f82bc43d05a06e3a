import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import type { CalendarPeriodKind, LocalePreferences } from '@/src/types/settings';
import type { Timestamp } from '@/src/types/workout';

/** Whole days in the local time zone. `to` is exclusive. */
export type PeriodRange = { from: Timestamp; to: Timestamp };

export type WeekStart = LocalePreferences['weekStartsOn'];

export const MAX_PERIOD_DAY_COUNT = 366;

const CALENDAR_UNITS = {
  week: { getStart: startOfWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
  year: { getStart: startOfYear, add: addYears },
};

/** The week, month or year that contains `date`. */
export function getCalendarRange(
  kind: CalendarPeriodKind,
  date: Date,
  weekStartsOn: WeekStart,
): PeriodRange {
  const { getStart, add } = CALENDAR_UNITS[kind];
  const from = getStart(date, { weekStartsOn });
  // Where daylight saving time starts at midnight, `from` can be 01:00.
  return { from: from.getTime(), to: startOfDay(add(from, 1)).getTime() };
}

/** Includes both `firstDay` and `lastDay`. */
export function getDayRange(firstDay: Date, lastDay: Date): PeriodRange {
  return { from: startOfDay(firstDay).getTime(), to: startOfDay(addDays(lastDay, 1)).getTime() };
}

export function getLastDay({ to }: PeriodRange): Date {
  return startOfDay(to - 1);
}

export function countDays({ from, to }: PeriodRange): number {
  return differenceInCalendarDays(to, from);
}

export function isInRange(date: Date | Timestamp, { from, to }: PeriodRange): boolean {
  return from <= Number(date) && Number(date) < to;
}
