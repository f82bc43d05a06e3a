import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** Formats "Sun 10 Jan", with the year when it is not the current one. */
export function formatShortDate(date: Date): string {
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Formats "Sunday 10 January 2027". */
export function formatLongDate(date: Date): string {
  return format(date, 'EEEE d MMMM yyyy');
}

/** Formats "2027-01-10" in the local time zone. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatClockTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
}
