import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { colors, COMPACT_MAX_FONT_SCALE, radius, sizes } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { formatLongDate } from '@/src/utils/formatDates';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** Replaces the library's day, which is smaller than a touch target. */
export function CalendarDay({ date, marking = {}, state, onPress }: CalendarDayProps) {
  if (!date) return null;
  const { selected = false, startingDay, endingDay } = marking;
  const isRangeEnd = startingDay || endingDay;
  const unselectedColor = state === 'today' ? colors.accent : colors.text;

  return (
    <View
      style={[
        styles.cell,
        selected && styles.selected,
        startingDay && styles.firstDay,
        endingDay && styles.lastDay,
      ]}
    >
      <PressableScale
        aria-label={formatLongDate(parseISO(date.dateString))}
        aria-selected={selected}
        disabled={state === 'disabled'}
        onPress={() => onPress?.(date)}
        style={[styles.day, isRangeEnd && styles.rangeEnd]}
      >
        <AppText
          variant={isRangeEnd || state === 'today' ? 'bodyStrong' : 'body'}
          color={isRangeEnd ? colors.onAccent : unselectedColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  selected: { backgroundColor: colors.accentMuted },
  firstDay: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  lastDay: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  day: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  rangeEnd: { borderRadius: radius.control, backgroundColor: colors.accent },
});
