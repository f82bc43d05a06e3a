import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { min } from 'date-fns/min';
import { CaretDoubleLeftIcon } from 'phosphor-react-native/src/icons/CaretDoubleLeft';
import { CaretDoubleRightIcon } from 'phosphor-react-native/src/icons/CaretDoubleRight';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import type { Timestamp } from '@/src/types/workout';

type CalendarMonthStepperProps = {
  /** Any day of the visible month. */
  month: Date;
  today: Timestamp;
  onChange: (month: Date) => void;
};

export function CalendarMonthStepper({ month, today, onChange }: CalendarMonthStepperProps) {
  const getStepProps = (monthCount: number) => ({
    variant: 'plain' as const,
    disabled: monthCount > 0 && isSameMonth(month, today),
    onPress: () => onChange(min([addMonths(month, monthCount), today])),
  });

  return (
    <View style={styles.stepper}>
      <IconButton icon={CaretDoubleLeftIcon} label="Previous year" {...getStepProps(-12)} />
      <IconButton icon={CaretLeftIcon} label="Previous month" {...getStepProps(-1)} />
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.month}
      >
        {format(month, 'MMM yyyy')}
      </AppText>
      <IconButton icon={CaretRightIcon} label="Next month" {...getStepProps(1)} />
      <IconButton icon={CaretDoubleRightIcon} label="Next year" {...getStepProps(12)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
