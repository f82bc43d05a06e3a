import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { describeHealthError, getHealthErrorCode } from '@/src/features/health/healthError';

import { Button } from './Button';
import { ScrollingStatusMessage } from './ScrollingStatusMessage';

type RunLoadErrorProps = { error: unknown; onRetry: () => void; onBack: () => void };

/** The body of a screen whose run could not be read. */
export function RunLoadError({ error, onRetry, onBack }: RunLoadErrorProps) {
  const isDeleted = getHealthErrorCode(error) === 'notFound';

  return (
    <ScrollingStatusMessage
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
    </ScrollingStatusMessage>
  );
}
