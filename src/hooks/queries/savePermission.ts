import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';

/** Whether cards may be saved to the photo library. Saving or the system settings can change it. */
export function useSavePermission() {
  const { card } = useServices();
  return useQuery({
    queryKey: ['savePermission'],
    queryFn: () => card.getSavePermission(),
    staleTime: 0,
  });
}
