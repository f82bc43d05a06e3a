import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The package root would also bundle its agenda and timeline views, with moment and all of lodash.
import Calendar from 'react-native-calendars/src/calendar';

import { colors, sizes, spacing } from '@/constants/theme';
import type {
  CalendarContext,
  CustomSelection,
  IsoDate,
} from '@/src/features/periods/periodSelection';
import { formatIsoDate } from '@/src/utils/formatDates';

import { CalendarDay } from './CalendarDay';
import { CalendarMonthStepper } from './CalendarMonthStepper';
import { CalendarWeekdays } from './CalendarWeekdays';

type RangeCalendarProps = CalendarContext & {
  selection: CustomSelection;
  onDayPress: (day: IsoDate) => void;
};

const WEEK_MARGIN = 1;
const THEME = { calendarBackground: colors.surface, weekVerticalMargin: WEEK_MARGIN };

function getMarkedDates({ firstDay, lastDay }: CustomSelection, month: Date) {
  const days = eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) });
  return Object.fromEntries(
    days.map(formatIsoDate).map((day) => [
      day,
      {
        selected: firstDay <= day && day <= lastDay,
        startingDay: day === firstDay,
        endingDay: day === lastDay,
      },
    ]),
  );
}

export function RangeCalendar({ selection, today, weekStartsOn, onDayPress }: RangeCalendarProps) {
  const [month, setMonth] = useState(() => parseISO(selection.lastDay));

  return (
    <View style={styles.container}>
      <CalendarMonthStepper month={month} today={today} onChange={setMonth} />
      <Calendar
        hideExtraDays
        initialDate={formatIsoDate(month)}
        maxDate={formatIsoDate(new Date(today))}
        firstDay={weekStartsOn}
        markedDates={getMarkedDates(selection, month)}
        customHeader={CalendarWeekdays}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onDayPress(dateString)}
        theme={THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen, seven touch targets extend into the margins.
  container: { width: '100%', minWidth: 7 * sizes.touchTarget, alignSelf: 'center' },
  // Room for six weeks, so that the arrows stay under the finger from month to month.
  calendar: {
    minHeight: 6 * (sizes.touchTarget + 2 * WEEK_MARGIN) + spacing.xl,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
