import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { useServices } from '@/src/contexts/servicesContext';
import { HEALTH_STORE_NAMES } from '@/src/features/health/accessInstructions';

export const SPLASH_TIMEOUT_MS = 1500;

/** Stays behind the splash screen unless the first health access check is slow. */
export function LaunchProgress() {
  const { health, system } = useServices();

  useEffect(() => {
    const timer = setTimeout(() => system.hideSplashScreen(), SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [system]);

  return (
    <FadeInView style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText role="status" color={colors.textSecondary} style={styles.message}>
        Connecting to {HEALTH_STORE_NAMES[health.kind]}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  message: { textAlign: 'center' },
});
