import { useRef, type RefObject } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

type SwipeableRef = RefObject<SwipeableMethods | null>;

export type SwipeStartHandler = (swipeable: SwipeableRef) => void;

/** Returns the swipe start handler of a group in which only one swipe is open at a time. */
export function useExclusiveSwipe(): SwipeStartHandler {
  const lastSwipeable = useRef<SwipeableRef>(null);

  return (swipeable) => {
    const previous = lastSwipeable.current;
    if (previous !== swipeable) previous?.current?.close();
    lastSwipeable.current = swipeable;
  };
}
