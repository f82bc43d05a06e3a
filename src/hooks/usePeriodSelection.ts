import { useState } from 'react';

import { useSettings } from '@/src/contexts/settingsContext';
import {
  getSelectedRange,
  shiftSelection,
  type PeriodSelection,
} from '@/src/features/periods/periodSelection';

import { useToday } from './useToday';

/** The period shown on Workouts. It returns to the default period when that setting changes. */
export function usePeriodSelection() {
  const { settings, locale } = useSettings();
  const today = useToday();
  const defaultSelection = { kind: settings.defaultPeriod, anchorDay: null };
  const [selection, setSelection] = useState<PeriodSelection>(defaultSelection);
  const [appliedDefault, setAppliedDefault] = useState(settings.defaultPeriod);
  if (appliedDefault !== settings.defaultPeriod) {
    setAppliedDefault(settings.defaultPeriod);
    setSelection(defaultSelection);
  }

  const context = { today, weekStartsOn: locale.weekStartsOn };
  const range = getSelectedRange(selection, context);
  return {
    selection,
    range,
    today,
    hasNextPeriod: range.to <= today,
    setSelection,
    shiftPeriod: (direction: -1 | 1) => setSelection(shiftSelection(selection, direction, context)),
  };
}

export type SelectedPeriod = ReturnType<typeof usePeriodSelection>;
