import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from '@/constants/fontAssets';
import { colors } from '@/constants/theme';
import { RecoveryScreen } from '@/src/components/layout/RecoveryScreen';
import { AppProviders } from '@/src/contexts/AppProviders';
import { ServicesContext } from '@/src/contexts/servicesContext';
import type { Services } from '@/src/types/services';

import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    // Files that cannot be deleted now are deleted at the next launch.
    services.system.deleteTemporaryFiles().catch(() => undefined);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <AppProviders>{(areFontsLoaded || fontError) && <RootNavigator />}</AppProviders>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
