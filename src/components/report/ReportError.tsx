import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { describeHealthError, HealthError } from '@/src/features/health/healthError';

type ReportErrorProps = { error: unknown; onRetry: () => void; onBack: () => void };

const PRINT_FAILURE_MESSAGE =
  'Your phone may be low on storage or memory. Free up some space, then try again.';

export function ReportError({ error, onRetry, onBack }: ReportErrorProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        isError
        icon={WarningIcon}
        title="Report could not be created"
        message={error instanceof HealthError ? describeHealthError(error) : PRINT_FAILURE_MESSAGE}
      >
        <Button label="Retry" onPress={onRetry} />
        <Button label="Go back" variant="plain" onPress={onBack} />
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
