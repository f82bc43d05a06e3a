import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';

import { Button } from '@/src/components/ui/Button';
import { ScrollingStatusMessage } from '@/src/components/ui/ScrollingStatusMessage';
import { describePhotoError } from '@/src/features/card/photoError';

type PhotoUnavailableProps = {
  /** Null when the draft's photo is gone. */
  error: Error | null;
  onPickPhoto: () => void;
};

export function PhotoUnavailable({ error, onPickPhoto }: PhotoUnavailableProps) {
  return (
    <ScrollingStatusMessage
      isError
      icon={ImageBrokenIcon}
      title={error ? 'Photo not added' : 'This draft needs a photo'}
      message={
        error
          ? describePhotoError(error)
          : 'Its photo is no longer on this phone. Your layout is safe and will go over the photo you pick.'
      }
    >
      <Button label="Pick a photo" onPress={onPickPhoto} />
    </ScrollingStatusMessage>
  );
}
