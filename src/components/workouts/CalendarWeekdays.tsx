import { range } from 'd3-array';
import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

/** `firstDay` is the weekday of the first column; 0 is Sunday. */
export function CalendarWeekdays({ firstDay }: { firstDay: number }) {
  return (
    <View aria-hidden style={styles.row}>
      {range(firstDay, firstDay + 7).map((weekday) => (
        <AppText key={weekday} variant="label" allowFontScaling={false} style={styles.weekday}>
          {format(setDay(0, weekday), 'EEE')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginVertical: spacing.xs },
  weekday: { flex: 1, textAlign: 'center' },
});
