import { SneakerMoveIcon } from 'phosphor-react-native/src/icons/SneakerMove';

import { StatusMessage } from '@/src/components/ui/StatusMessage';

export function EmptyPeriod() {
  return (
    <StatusMessage
      icon={SneakerMoveIcon}
      title="No runs in this period"
      message="Runs from other apps appear here once they are saved to your health data."
    />
  );
}
