import { format } from 'date-fns/format';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { getLastDay, type PeriodRange } from './periodRange';

const DAY_PATTERN = 'd MMM yyyy';

/** Formats "2027", "January 2027", "4 – 10 Jan 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatPeriodLabel(range: PeriodRange): string {
  const { from, to } = range;
  const lastDay = getLastDay(range);
  const joinWithLastDay = (firstDayPattern: string) =>
    `${format(from, firstDayPattern)} – ${format(lastDay, DAY_PATTERN)}`;

  if (!isSameYear(from, lastDay)) return joinWithLastDay(DAY_PATTERN);
  if (isSameDay(from, lastDay)) return format(from, DAY_PATTERN);

  const hasWholeMonths = isFirstDayOfMonth(from) && isFirstDayOfMonth(to);
  if (isSameMonth(from, lastDay)) {
    return hasWholeMonths ? format(from, 'MMMM yyyy') : joinWithLastDay('d');
  }
  const isWholeYear =
    hasWholeMonths && new Date(from).getMonth() === 0 && lastDay.getMonth() === 11;
  return isWholeYear ? format(from, 'yyyy') : joinWithLastDay('d MMM');
}
