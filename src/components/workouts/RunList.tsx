import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { useDraftMaintenance } from '@/src/hooks/editor/useDraftMaintenance';
import { useRetryMissingThumbnails } from '@/src/hooks/queries/routeThumbnail';
import { useCardLauncher } from '@/src/hooks/useCardLauncher';
import type { SwipeStartHandler } from '@/src/hooks/useExclusiveSwipe';
import type { RootNavigation } from '@/src/types/navigation';
import type { Workout } from '@/src/types/workout';

import { RunRow } from './RunRow';

type RunListProps = {
  runs: Workout[];
  header: ReactElement;
  /** Shown while there are no rows. */
  placeholder: ReactElement;
  onRefresh: () => Promise<unknown>;
  onSwipeStart: SwipeStartHandler;
};

// The default would scroll to keep a row in view when the period changes or a new run arrives.
const FIXED_SCROLL_OFFSET = { disabled: true };

// A row that scrolls past sooner reads no route.
const VIEWABILITY_CONFIG = { minimumViewTime: 120 };

export function RunList({ runs, header, placeholder, onRefresh, onSwipeStart }: RunListProps) {
  const navigation = useNavigation<RootNavigation>();
  const launchCard = useCardLauncher();
  useDraftMaintenance();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Indexes, because the list reports no change when other runs replace the visible ones.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const retryMissingThumbnails = useRetryMissingThumbnails();
  // Opening a run can grant the route consent that its thumbnail lacked.
  useFocusEffect(retryMissingThumbnails);

  const openDetails = (workoutId: string) => navigation.navigate('WorkoutDetail', { workoutId });
  const exportRun = (workoutId: string) =>
    navigation.navigate('ReportPreview', { kind: 'run', workoutId });

  const refreshRuns = async () => {
    setIsRefreshing(true);
    retryMissingThumbnails();
    await onRefresh();
    setIsRefreshing(false);
  };

  const renderRow = ({ item, index }: ListRenderItemInfo<Workout>) => (
    <View style={styles.row}>
      <RunRow
        workout={item}
        isVisible={visibleIndexes.includes(index)}
        onMakeCard={launchCard}
        onOpenDetails={openDetails}
        onExport={exportRun}
        onSwipeStart={onSwipeStart}
      />
    </View>
  );

  return (
    <FlashList
      testID="run-list"
      data={runs}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndexes(viewableItems.map(({ index }) => index))
      }
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.row}>{placeholder}</View>}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshRuns}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
