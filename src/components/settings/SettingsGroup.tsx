import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { Surface } from '@/src/components/ui/Surface';

/** A titled surface with a divider between its rows. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      <Surface style={styles.rows}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
