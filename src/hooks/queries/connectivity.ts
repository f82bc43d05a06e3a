import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';

/** Undefined until the state is read. An unreadable state counts as offline. */
export function useIsOnline(): boolean | undefined {
  const { system } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['isOnline'],
    queryFn: () => system.isOnline(),
    refetchOnWindowFocus: 'always',
    // A value cached by an earlier screen could mount a map while offline.
    gcTime: 0,
  });
  return isError ? false : data;
}
