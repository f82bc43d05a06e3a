import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { Button } from '@/src/components/ui/Button';
import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { describeHealthError } from '@/src/features/health/healthError';
import type { RunsQuery } from '@/src/hooks/queries/runs';

import { EmptyPeriod } from './EmptyPeriod';
import { RunListSkeleton } from './RunListSkeleton';

export function RunListPlaceholder({ query }: { query: RunsQuery }) {
  if (query.isPending) return <RunListSkeleton />;
  if (!query.isLoadingError) return <EmptyPeriod />;

  return (
    <StatusMessage
      isError
      icon={WarningIcon}
      title="Runs could not be loaded"
      message={describeHealthError(query.error)}
    >
      <Button label="Retry" onPress={() => query.refetch()} />
    </StatusMessage>
  );
}
