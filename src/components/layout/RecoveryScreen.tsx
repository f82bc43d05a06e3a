import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { useServices } from '@/src/contexts/servicesContext';

import { Screen } from './Screen';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { system } = useServices();

  // The error may have occurred before the first screen was ready.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          isError
          icon={WarningIcon}
          title="Something went wrong"
          message="Your runs, drafts and settings are safe. Restart to carry on."
        >
          <Button label="Restart Runprint" onPress={() => resetErrorBoundary()} />
        </StatusMessage>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
