import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { Button } from '@/src/components/ui/Button';
import { ScrollingStatusMessage } from '@/src/components/ui/ScrollingStatusMessage';
import { describeHealthError, HealthError } from '@/src/features/health/healthError';

type ReportErrorProps = { error: unknown; onRetry: () => void; onBack: () => void };

const PRINT_FAILURE_MESSAGE =
  'Your phone may be low on storage or memory. Free up some space, then try again.';

export function ReportError({ error, onRetry, onBack }: ReportErrorProps) {
  return (
    <ScrollingStatusMessage
      isError
      icon={WarningIcon}
      title="Report could not be created"
      message={error instanceof HealthError ? describeHealthError(error) : PRINT_FAILURE_MESSAGE}
    >
      <Button label="Retry" onPress={onRetry} />
      <Button label="Go back" variant="plain" onPress={onBack} />
    </ScrollingStatusMessage>
  );
}
