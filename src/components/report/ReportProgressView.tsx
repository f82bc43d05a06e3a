import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { BottomBar } from '@/src/components/layout/BottomBar';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { useServices } from '@/src/contexts/servicesContext';
import type { ReportProgress } from '@/src/types/report';
import { formatCount, formatInteger } from '@/src/utils/formatMetrics';

import { PageSkeleton } from './PageSkeleton';

type ReportProgressViewProps = { progress: ReportProgress; onCancel: () => void };

/** The bar starts visibly, and leaves room for the final print and the merge. */
const BAR_RANGE_PERCENT = { start: 4, runs: 88 };
const PAGE_HEIGHT_FRACTION = 0.34;

function describeProgress({ completedRunCount, runCount }: ReportProgress): string {
  if (completedRunCount === runCount) return 'Finishing the PDF';
  if (runCount === 1) return 'Reading your run';
  return `${formatInteger(completedRunCount)} of ${formatCount(runCount, 'run')}`;
}

export function ReportProgressView({ progress, onCancel }: ReportProgressViewProps) {
  const { isAvailable, snapshot } = useServices().maps;
  const { height } = useWindowDimensions();
  const { completedRunCount, runCount } = progress;
  const description = describeProgress(progress);
  const percent = BAR_RANGE_PERCENT.start + (BAR_RANGE_PERCENT.runs * completedRunCount) / runCount;

  return (
    <View style={styles.container}>
      {isAvailable && <snapshot.Host />}
      <View style={styles.cover}>
        <ScrollView contentContainerStyle={styles.content}>
          <PageSkeleton height={height * PAGE_HEIGHT_FRACTION} />
          <View
            accessible
            role="progressbar"
            aria-label="Creating report"
            aria-valuemin={0}
            aria-valuemax={runCount}
            aria-valuenow={completedRunCount}
            aria-valuetext={description}
            style={styles.progress}
          >
            <AppText variant="numeral" style={styles.centered}>
              Creating report
            </AppText>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
            <AppText color={colors.textSecondary} style={styles.centered}>
              {description}
            </AppText>
          </View>
        </ScrollView>
        <BottomBar>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </BottomBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Opaque, because Android takes its snapshots from a live map underneath.
  cover: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  progress: { width: '100%', maxWidth: 280, gap: spacing.md },
  centered: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
});
