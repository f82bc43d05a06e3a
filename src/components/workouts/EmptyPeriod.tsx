import { subDays } from 'date-fns/subDays';
import { SneakerMoveIcon } from 'phosphor-react-native/src/icons/SneakerMove';

import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { useServices } from '@/src/contexts/servicesContext';
import {
  ENABLE_ACCESS_STEPS,
  ENABLE_HISTORY_STEPS,
  HEALTH_STORE_NAMES,
} from '@/src/features/health/accessInstructions';
import { useHealthAccess } from '@/src/hooks/queries/healthAccess';
import type { SelectedPeriod } from '@/src/hooks/usePeriodSelection';

import { MissingRunsHelp } from './MissingRunsHelp';

/** Without the history permission, Health Connect omits data from before this many days. */
const HISTORY_LIMIT_DAY_COUNT = 30;

export function EmptyPeriod({ period }: { period: SelectedPeriod }) {
  const { health } = useServices();
  const { data: access } = useHealthAccess();
  const historyStart = subDays(period.today, HISTORY_LIMIT_DAY_COUNT).getTime();
  const mayLackHistory = health.kind === 'healthConnect' && period.range.from < historyStart;

  return (
    <>
      <StatusMessage
        icon={SneakerMoveIcon}
        title="No runs in this period"
        message={`Runs from other apps appear here once they are saved to ${HEALTH_STORE_NAMES[health.kind]}.`}
      />
      {mayLackHistory && (
        <MissingRunsHelp
          title="Expecting older runs?"
          message={`Health Connect hides runs from more than ${HISTORY_LIMIT_DAY_COUNT} days before you connected Runprint, unless you allow past data.`}
          steps={ENABLE_HISTORY_STEPS}
        />
      )}
      {access === 'unknown' && (
        <MissingRunsHelp
          title="Expecting runs here?"
          message="Apple Health does not tell apps when access is off. To check:"
          steps={ENABLE_ACCESS_STEPS.healthKit}
        />
      )}
    </>
  );
}
