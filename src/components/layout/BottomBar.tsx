import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...viewProps }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View {...viewProps} style={[styles.bar, { paddingBottom: bottom + spacing.md }, style]} />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
