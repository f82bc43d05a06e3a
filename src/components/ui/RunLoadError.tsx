import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { ScrollView, StyleSheet } from 'react-native';

import { describeHealthError, getHealthErrorCode } from '@/src/features/health/healthError';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

type RunLoadErrorProps = { error: unknown; onRetry: () => void; onBack: () => void };

/** The body of a screen whose run could not be read. */
export function RunLoadError({ error, onRetry, onBack }: RunLoadErrorProps) {
  const isDeleted = getHealthErrorCode(error) === 'notFound';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        isError
        icon={WarningIcon}
        title={isDeleted ? 'Run not found' : 'Run could not be loaded'}
        message={describeHealthError(error)}
      >
        {isDeleted ? (
          <Button label="Back to workouts" onPress={onBack} />
        ) : (
          <Button label="Retry" onPress={onRetry} />
        )}
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
