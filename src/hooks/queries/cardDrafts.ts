import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import { countDrafts, pruneDrafts } from '@/src/features/drafts/draftStore';

const DRAFT_COUNT_QUERY_KEY = ['draftCount'];

/** Counted again whenever a screen that shows it opens. */
export function useDraftCount() {
  const { storage } = useServices();
  return useQuery({
    queryKey: DRAFT_COUNT_QUERY_KEY,
    queryFn: () => countDrafts(storage),
    gcTime: 0,
  });
}

/** Also deletes the drafts' photo copies. No editor may be open. */
export function useDeleteAllDrafts() {
  const { storage, card } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => pruneDrafts(storage, card, 0),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DRAFT_COUNT_QUERY_KEY }),
  });
}
