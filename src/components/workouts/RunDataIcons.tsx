import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { Workout } from '@/src/types/workout';

const ICON_PROPS = { size: 15, color: colors.textSecondary, weight: 'bold' } as const;

/** Shows whether a run has a route, heart rate and intervals. */
export function RunDataIcons({ workout }: { workout: Workout }) {
  return (
    <View style={styles.icons}>
      {workout.hasRoute && <PathIcon {...ICON_PROPS} testID="route-icon" />}
      {workout.avgHeartRate !== null && <HeartbeatIcon {...ICON_PROPS} testID="heart-rate-icon" />}
      {workout.hasIntervals && <TimerIcon {...ICON_PROPS} testID="intervals-icon" />}
    </View>
  );
}

const styles = StyleSheet.create({ icons: { flexDirection: 'row', gap: spacing.xs } });
