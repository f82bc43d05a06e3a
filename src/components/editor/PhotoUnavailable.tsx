import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { StatusMessage } from '@/src/components/ui/StatusMessage';
import { describePhotoError } from '@/src/features/card/photoError';

type PhotoUnavailableProps = {
  /** Null when the draft's photo is gone. */
  error: Error | null;
  onPickPhoto: () => void;
};

export function PhotoUnavailable({ error, onPickPhoto }: PhotoUnavailableProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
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
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
