import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

import { BackButton } from './BackButton';

export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <AppText variant="numeral" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: sizes.touchTarget },
});
