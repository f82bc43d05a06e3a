import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { Button } from '@/src/components/ui/Button';
import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { describeHealthError } from '@/src/features/health/healthError';
import type { RunsQuery } from '@/src/hooks/queries/runs';
import type { SelectedPeriod } from '@/src/hooks/usePeriodSelection';

import { EmptyPeriod } from './EmptyPeriod';
import { RunListSkeleton } from './RunListSkeleton';

type RunListPlaceholderProps = { query: RunsQuery; period: SelectedPeriod };

export function RunListPlaceholder({ query, period }: RunListPlaceholderProps) {
  if (query.isPending) return <RunListSkeleton />;
  if (!query.isLoadingError) return <EmptyPeriod period={period} />;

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
