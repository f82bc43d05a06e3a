import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { getStageBarFractions } from '@/src/features/charts/stageBars';
import type { IntervalStage } from '@/src/types/analysis';

const TIMELINE_HEIGHT = 56;

/** One bar per stage: its width is the duration and its height the speed. */
export function StageTimeline({ stages }: { stages: IntervalStage[] }) {
  const fractions = getStageBarFractions(stages);

  return (
    <View aria-hidden style={styles.timeline}>
      {stages.map(({ kind, durationSec }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            kind === 'work' && styles.work,
            { flex: durationSec, height: fractions[index] * TIMELINE_HEIGHT },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { height: TIMELINE_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { borderRadius: 3, backgroundColor: colors.accentMuted },
  work: { backgroundColor: colors.accent },
});
