import type { Icon } from 'phosphor-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

type StatusMessageProps = PropsWithChildren<{
  icon: Icon;
  title: string;
  message: string;
  isError?: boolean;
}>;

/** An empty or error state. `children` are its actions. */
export function StatusMessage({ icon, title, message, isError, children }: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} color={isError ? colors.warning : colors.accent} />
      <View style={styles.text} role={isError ? 'alert' : undefined}>
        <AppText variant="numeral" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, gap: spacing.xs },
  centered: { textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
});
