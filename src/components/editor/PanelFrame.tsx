import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { FadeInView } from '@/src/components/ui/FadeInView';

/** All panels have this height, so the card keeps its size when the tool changes. */
const PANEL_HEIGHT = 160;

export function PanelFrame({ children }: PropsWithChildren) {
  return <FadeInView style={styles.panel}>{children}</FadeInView>;
}

const styles = StyleSheet.create({
  panel: {
    minHeight: PANEL_HEIGHT,
    justifyContent: 'space-between',
    marginHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
