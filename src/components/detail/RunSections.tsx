import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { getRunCharts } from '@/src/features/charts/runCharts';
import { getDynamicsMetrics } from '@/src/features/workouts/runMetrics';
import {
  createEffortsTable,
  createSplitsTable,
  createStagesTable,
} from '@/src/features/workouts/runTables';
import type { RunAnalysis } from '@/src/types/analysis';

import { ChartSection } from './ChartSection';
import { DetailSection } from './DetailSection';
import { FactsSection } from './FactsSection';
import { MetricGrid } from './MetricGrid';
import { RouteSection } from './RouteSection';
import { StageTimeline } from './StageTimeline';
import { SummarySection } from './SummarySection';
import { TableSection } from './TableSection';

/** A section without data is left out. */
export function RunSections({ analysis }: { analysis: RunAnalysis }) {
  const { workout, unit, route, stages, splits, fastestEfforts } = analysis;
  const dynamics = getDynamicsMetrics(analysis.dynamics, unit);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {route && (
        <FadeInView>
          <RouteSection route={route} />
        </FadeInView>
      )}
      <FadeInView index={1}>
        <SummarySection analysis={analysis} />
      </FadeInView>
      <FadeInView index={2} style={styles.sections}>
        {stages.length > 0 && (
          <TableSection title="Intervals" table={createStagesTable(stages, unit)} rowNoun="stage">
            <StageTimeline stages={stages} />
          </TableSection>
        )}
        {splits.length > 0 && (
          <TableSection title="Splits" table={createSplitsTable(splits, unit)} rowNoun="split" />
        )}
        {getRunCharts(analysis).map((chart) => (
          <ChartSection key={chart.kind} chart={chart} unit={unit} />
        ))}
        {fastestEfforts.length > 0 && (
          <TableSection
            title="Fastest efforts"
            table={createEffortsTable(fastestEfforts, unit)}
            rowNoun="effort"
          />
        )}
        {dynamics.length > 0 && (
          <DetailSection title="Running dynamics">
            <MetricGrid metrics={dynamics} />
          </DetailSection>
        )}
        <FactsSection workout={workout} />
      </FadeInView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  sections: { gap: spacing.md },
});
