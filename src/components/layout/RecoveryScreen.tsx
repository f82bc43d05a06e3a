import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/src/components/ui/Button';
import { ScrollingStatusMessage } from '@/src/components/ui/ScrollingStatusMessage';
import { useServices } from '@/src/contexts/servicesContext';

import { Screen } from './Screen';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { system } = useServices();

  // The error may have occurred before the first screen was ready.
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <Screen>
      <ScrollingStatusMessage
        isError
        icon={WarningIcon}
        title="Something went wrong"
        message="Your runs, drafts and settings are safe. Restart to carry on."
      >
        <Button label="Restart Runprint" onPress={() => resetErrorBoundary()} />
      </ScrollingStatusMessage>
    </Screen>
  );
}
