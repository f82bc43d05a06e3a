import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { describePhotoError } from '@/src/features/card/photoError';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useToast } from '@/src/hooks/useToast';
import type { ResolvedPhoto } from '@/src/types/card';
import type { PickedPhoto } from '@/src/types/cardServices';

import { usePhotoPicker } from './usePhotoPicker';

/** Picks and imports a photo for the open card. A failure is reported and changes nothing. */
export function usePhotoChange(workoutId: string, onImported: (photo: ResolvedPhoto) => void) {
  const { card } = useServices();
  const showToast = useToast();
  const pickPhoto = usePhotoPicker();
  const runExclusively = useExclusiveTask();
  const { mutate: importPhoto, isPending: isImporting } = useMutation({
    mutationFn: (pickedPhoto: PickedPhoto) => card.importPhoto(pickedPhoto),
    onSuccess: (photo) => onImported(photo),
    onError: (error) => showToast(describePhotoError(error), 'error'),
  });

  const changePhoto = () =>
    runExclusively(async () => {
      const pickedPhoto = await pickPhoto({ workoutId, keepsDraft: true });
      if (pickedPhoto) importPhoto(pickedPhoto);
    });

  return { changePhoto, isImporting };
}
