import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Surface } from '@/src/components/ui/Surface';

type DetailSectionProps = PropsWithChildren<{
  title: string;
  summary?: string;
  /** Covers the title and the summary without changing the section's height. */
  headerOverlay?: ReactNode;
}>;

export function DetailSection({ title, summary, headerOverlay, children }: DetailSectionProps) {
  return (
    <Surface style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {Boolean(summary) && (
          <AppText variant="caption" color={colors.textSecondary} style={styles.summary}>
            {summary}
          </AppText>
        )}
        {headerOverlay && <View style={styles.overlay}>{headerOverlay}</View>}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: { flexShrink: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
