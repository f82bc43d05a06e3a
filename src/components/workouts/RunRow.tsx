import type { AccessibilityActionEvent } from 'react-native';

import { PressableScale } from '@/src/components/ui/PressableScale';
import { useSettings } from '@/src/contexts/settingsContext';
import { formatRunRow } from '@/src/features/workouts/runRowText';
import type { SwipeStartHandler } from '@/src/hooks/useExclusiveSwipe';
import type { Workout } from '@/src/types/workout';

import { RunRowContent } from './RunRowContent';
import { SwipeToExport } from './SwipeToExport';

type RunRowProps = {
  workout: Workout;
  /** False while the list renders this row ahead of the viewport. */
  isVisible: boolean;
  onMakeCard: (workoutId: string) => void;
  onOpenDetails: (workoutId: string) => void;
  onExport: (workoutId: string) => void;
  onSwipeStart: SwipeStartHandler;
};

const ACCESSIBILITY_ACTIONS = [
  { name: 'details', label: 'Show details' },
  { name: 'export', label: 'Export PDF' },
];

export function RunRow({
  workout,
  isVisible,
  onMakeCard,
  onOpenDetails,
  onExport,
  onSwipeStart,
}: RunRowProps) {
  const { settings, locale } = useSettings();
  const text = formatRunRow(workout, settings.unit, locale.uses24HourClock);

  const performAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    if (nativeEvent.actionName === 'details') onOpenDetails(workout.id);
    if (nativeEvent.actionName === 'export') onExport(workout.id);
  };

  return (
    <SwipeToExport
      contentKey={workout.id}
      actionLabel="PDF of this run"
      onExport={() => onExport(workout.id)}
      onSwipeStart={onSwipeStart}
    >
      {(isSwiped) => (
        <PressableScale
          testID={`run-row-${workout.id}`}
          aria-label={text.accessibilityLabel}
          accessibilityHint="Makes a photo card"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={performAccessibilityAction}
          onPress={isSwiped ? undefined : () => onMakeCard(workout.id)}
          onLongPress={isSwiped ? undefined : () => onOpenDetails(workout.id)}
        >
          <RunRowContent workout={workout} text={text} isVisible={isVisible} />
        </PressableScale>
      )}
    </SwipeToExport>
  );
}
