import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';
import { PressableScale } from '@/src/components/ui/PressableScale';

type PeriodStepperProps = {
  label: string;
  hasNextPeriod: boolean;
  onShift: (direction: -1 | 1) => void;
  onChooseDates: () => void;
};

export function PeriodStepper({
  label,
  hasNextPeriod,
  onShift,
  onChooseDates,
}: PeriodStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={CaretLeftIcon}
        label="Previous period"
        variant="plain"
        onPress={() => onShift(-1)}
      />
      <PressableScale
        aria-label={`${label}, choose dates`}
        onPress={onChooseDates}
        style={styles.labelButton}
      >
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <CalendarBlankIcon size={16} color={colors.textSecondary} weight="bold" />
      </PressableScale>
      <IconButton
        icon={CaretRightIcon}
        label="Next period"
        variant="plain"
        disabled={!hasNextPeriod}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  labelButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
