import { useServices } from '@/src/contexts/servicesContext';
import { describePhotoError } from '@/src/features/card/photoError';
import { pickPhotoFor, type PickRequest } from '@/src/features/drafts/pendingPick';
import { useToast } from '@/src/hooks/useToast';
import type { PickedPhoto } from '@/src/types/cardServices';

/** The returned function resolves with null on cancellation, and after it has reported a failure. */
export function usePhotoPicker(): (request: PickRequest) => Promise<PickedPhoto | null> {
  const services = useServices();
  const showToast = useToast();

  return (request) =>
    pickPhotoFor(services, request).catch((error: unknown) => {
      showToast(describePhotoError(error), 'error');
      return null;
    });
}
