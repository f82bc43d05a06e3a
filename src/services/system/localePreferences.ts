import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocalePreferences } from '@/src/types/settings';

export function getLocalePreferences(): LocalePreferences {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const [{ measurementSystem }] = getLocales();
  return {
    // `Weekday` numbers Sunday as 1.
    weekStartsOn: ((firstWeekday ?? Weekday.MONDAY) - 1) as LocalePreferences['weekStartsOn'],
    uses24HourClock: uses24hourClock ?? true,
    initialUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
  };
}
