import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

/** The bordered, rounded container of list rows and sections. */
export function Surface({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.surface, style]} />;
}

const styles = StyleSheet.create({
  surface: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
