import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarPeriodKind } from '@/src/types/settings';
import type { Timestamp } from '@/src/types/workout';
import { formatIsoDate } from '@/src/utils/formatDates';

import {
  countDays,
  getCalendarRange,
  getDayRange,
  getLastDay,
  isInRange,
  type PeriodRange,
  type WeekStart,
} from './periodRange';

/** "2027-01-10". Unlike a timestamp, it names the same day after a time zone change. */
export type IsoDate = string;

export type CustomSelection = { kind: 'custom'; firstDay: IsoDate; lastDay: IsoDate };

/** A null `anchorDay` follows today, also past midnight. */
export type PeriodSelection =
  { kind: CalendarPeriodKind; anchorDay: IsoDate | null } | CustomSelection;

export type CalendarContext = { today: Timestamp; weekStartsOn: WeekStart };

export function getCustomRange({ firstDay, lastDay }: CustomSelection): PeriodRange {
  return getDayRange(parseISO(firstDay), parseISO(lastDay));
}

export function getSelectedRange(
  selection: PeriodSelection,
  { today, weekStartsOn }: CalendarContext,
): PeriodRange {
  if (selection.kind === 'custom') return getCustomRange(selection);
  const anchor = selection.anchorDay ? parseISO(selection.anchorDay) : new Date(today);
  return getCalendarRange(selection.kind, anchor, weekStartsOn);
}

/** Selects the adjacent period. A custom selection keeps its day count. */
export function shiftSelection(
  selection: PeriodSelection,
  direction: -1 | 1,
  context: CalendarContext,
): PeriodSelection {
  const range = getSelectedRange(selection, context);
  if (selection.kind === 'custom') {
    const dayOffset = direction * countDays(range);
    return {
      kind: 'custom',
      firstDay: formatIsoDate(addDays(range.from, dayOffset)),
      lastDay: formatIsoDate(addDays(getLastDay(range), dayOffset)),
    };
  }
  const anchor = new Date(direction === 1 ? range.to : range.from - 1);
  const nextRange = getCalendarRange(selection.kind, anchor, context.weekStartsOn);
  const isCurrent = isInRange(context.today, nextRange);
  return { kind: selection.kind, anchorDay: isCurrent ? null : formatIsoDate(anchor) };
}
