import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { useSettings } from '@/src/contexts/settingsContext';
import { createSelectionDraft, pickDay } from '@/src/features/periods/customSelection';
import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import { countDays, MAX_PERIOD_DAY_COUNT } from '@/src/features/periods/periodRange';
import { getCustomRange } from '@/src/features/periods/periodSelection';
import type { SelectedPeriod } from '@/src/hooks/usePeriodSelection';
import { formatCount } from '@/src/utils/formatMetrics';

import { RangeCalendar } from './RangeCalendar';

type CustomRangeSheetProps = { period: SelectedPeriod; onClose: () => void };

export function CustomRangeSheet({ period, onClose }: CustomRangeSheetProps) {
  const { locale } = useSettings();
  const [draft, setDraft] = useState(() => createSelectionDraft(period.range, period.today));
  const range = getCustomRange(draft.selection);
  const dayCount = countDays(range);
  const isTooLong = dayCount > MAX_PERIOD_DAY_COUNT;
  const hint = draft.isComplete ? 'Tap a day to start a new range.' : 'Now tap the last day.';

  const applySelection = () => {
    period.setSelection(draft.selection);
    onClose();
  };

  return (
    <BottomSheet title="Choose dates" onDismiss={onClose}>
      <RangeCalendar
        selection={draft.selection}
        today={period.today}
        weekStartsOn={locale.weekStartsOn}
        onDayPress={(day) => setDraft((current) => pickDay(current, day))}
      />
      <View accessible aria-live="polite">
        <AppText variant="bodyStrong">
          {formatPeriodLabel(range)} · {formatCount(dayCount, 'day')}
        </AppText>
        <AppText variant="caption" color={isTooLong ? colors.warning : colors.textSecondary}>
          {isTooLong ? `Choose ${MAX_PERIOD_DAY_COUNT} days or fewer.` : hint}
        </AppText>
      </View>
      <Button label="Show runs" disabled={isTooLong} onPress={applySelection} />
    </BottomSheet>
  );
}
