import type { Timestamp } from '@/src/types/workout';
import { formatIsoDate } from '@/src/utils/formatDates';

import { getLastDay, type PeriodRange } from './periodRange';
import type { CustomSelection, IsoDate } from './periodSelection';

/** A range being picked in the calendar. `isComplete` is false between its two taps. */
export type CustomSelectionDraft = { selection: CustomSelection; isComplete: boolean };

/** Starts from `range`, without its days after `today`. */
export function createSelectionDraft(range: PeriodRange, today: Timestamp): CustomSelectionDraft {
  const formatDay = (day: Timestamp) => formatIsoDate(new Date(Math.min(day, today)));
  const lastDay = formatDay(getLastDay(range).getTime());
  return {
    selection: { kind: 'custom', firstDay: formatDay(range.from), lastDay },
    isComplete: true,
  };
}

/** Starts a new range at `day`, or completes the started one. The ends may come in any order. */
export function pickDay(draft: CustomSelectionDraft, day: IsoDate): CustomSelectionDraft {
  const otherEnd = draft.isComplete ? day : draft.selection.firstDay;
  const [firstDay, lastDay] = [otherEnd, day].sort();
  return { selection: { kind: 'custom', firstDay, lastDay }, isComplete: !draft.isComplete };
}
