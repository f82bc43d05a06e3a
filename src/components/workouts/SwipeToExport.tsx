import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '@/constants/theme';
import type { SwipeStartHandler } from '@/src/hooks/useExclusiveSwipe';

import { ExportAction } from './ExportAction';

type SwipeToExportProps = {
  /** Identifies the content. A change closes the swipe, as when the list recycles a row. */
  contentKey: string;
  actionLabel: string;
  isExportDisabled?: boolean;
  onExport: () => void;
  onSwipeStart: SwipeStartHandler;
  /** `isSwiped` is true from the start of a swipe until it has closed. */
  children: (isSwiped: boolean) => ReactNode;
};

const ACTION_WIDTH = 80;

/** Reveals a PDF action on a swipe to the left. */
export function SwipeToExport({
  contentKey,
  actionLabel,
  isExportDisabled = false,
  onExport,
  onSwipeStart,
  children,
}: SwipeToExportProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  if (swipedKey !== null && swipedKey !== contentKey) setSwipedKey(null);
  const isSwiped = swipedKey === contentKey;

  useLayoutEffect(() => {
    const methods = swipeable.current;
    return isSwiped ? () => methods?.reset() : undefined;
  }, [isSwiped]);

  const startSwipe = () => {
    setSwipedKey(contentKey);
    onSwipeStart(swipeable);
  };

  const exportAndClose = () => {
    swipeable.current?.close();
    onExport();
  };

  // The slot keeps its width while empty, because a swipe measures it before the action mounts.
  const renderAction = () => (
    <View style={styles.actionSlot}>
      {isSwiped && (
        <ExportAction label={actionLabel} isDisabled={isExportDisabled} onPress={exportAndClose} />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setSwipedKey(null)}
      renderRightActions={renderAction}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionSlot: { width: ACTION_WIDTH + spacing.sm, paddingLeft: spacing.sm },
});
