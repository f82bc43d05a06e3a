import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_OFFSET = 8;
const HOLD_MS = 200;

/**
 * Tracks the finger after a horizontal move or a short hold. A vertical move before either one
 * fails the gesture, so the screen scrolls. `touchX` is null while no finger is tracked.
 */
export function useChartScrubber() {
  const [touchX, setTouchX] = useState<number | null>(null);

  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => setTouchX(x))
      .onUpdate(({ x }) => setTouchX(x))
      .onEnd(() => setTouchX(null));
  const gesture = Gesture.Race(
    createPan()
      .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
      .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET]),
    createPan().activateAfterLongPress(HOLD_MS),
  );

  return { gesture, touchX };
}
