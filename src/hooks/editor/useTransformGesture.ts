import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { IDENTITY_TRANSFORM, type GestureTransform } from '@/src/features/editor/blockGesture';
import { toCardPoint, type CardViewport } from '@/src/features/editor/cardViewport';
import type { Point } from '@/src/types/geometry';

/** All callbacks are worklets. Points are in card points. */
type TransformGestureOptions = {
  /** Prefix of the gestures' test IDs. */
  name: string;
  isEnabled: boolean;
  viewport: CardViewport;
  /** Returns whether the gesture has something to transform. */
  onStart: (origin: Point, isPinch: boolean) => boolean;
  onUpdate: (transform: GestureTransform) => void;
  onEnd: () => void;
};

/** In screen points. */
const DRAG_ACTIVATION_DISTANCE = 5;

/** Joins a pan and a pinch into one gesture that lasts until both have ended. */
export function useTransformGesture({
  name,
  isEnabled,
  viewport,
  onStart,
  onUpdate,
  onEnd,
}: TransformGestureOptions) {
  const touchDownPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const activeCount = useSharedValue(0);
  const transform = useSharedValue<GestureTransform | null>(null);

  const activate = (stagePoint: Point, isPinch: boolean) => {
    'worklet';
    activeCount.set(activeCount.get() + 1);
    if (!transform.get() && onStart(toCardPoint(stagePoint, viewport), isPinch)) {
      transform.set(IDENTITY_TRANSFORM);
    }
  };

  const update = (changes: Partial<GestureTransform>) => {
    'worklet';
    const current = transform.get();
    if (!current) return;
    const next = { ...current, ...changes };
    transform.set(next);
    onUpdate(next);
  };

  const deactivate = () => {
    'worklet';
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() > 0 || !transform.get()) return;
    transform.set(null);
    onEnd();
  };

  const pan = Gesture.Pan()
    .withTestId(`${name}-pan`)
    .enabled(isEnabled)
    .averageTouches(true)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      touchDownPoint.set({ x, y });
    })
    .onStart(({ x, y, numberOfPointers }) => {
      const isPinch = numberOfPointers > 1;
      activate(isPinch ? { x, y } : touchDownPoint.get(), isPinch);
    })
    .onChange(({ changeX, changeY }) => {
      const { offset } = transform.get() ?? IDENTITY_TRANSFORM;
      const { pointSize } = viewport;
      update({ offset: { x: offset.x + changeX / pointSize, y: offset.y + changeY / pointSize } });
    })
    .onEnd(deactivate);

  const pinch = Gesture.Pinch()
    .withTestId(`${name}-pinch`)
    .enabled(isEnabled)
    .onStart(({ focalX, focalY }) => {
      activate({ x: focalX, y: focalY }, true);
    })
    .onChange(({ scaleChange }) => {
      update({ factor: (transform.get() ?? IDENTITY_TRANSFORM).factor * scaleChange });
    })
    .onEnd(deactivate);

  return Gesture.Simultaneous(pan, pinch);
}
