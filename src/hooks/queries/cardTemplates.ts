import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/contexts/servicesContext';
import {
  deleteSavedTemplate,
  listSavedTemplates,
  writeSavedTemplate,
} from '@/src/features/drafts/templateStore';
import type { CustomTemplate } from '@/src/types/card';

const SAVED_TEMPLATES_QUERY_KEY = ['savedTemplates'];

export function useSavedTemplates() {
  const { storage } = useServices();
  return useQuery({
    queryKey: SAVED_TEMPLATES_QUERY_KEY,
    queryFn: () => listSavedTemplates(storage),
  });
}

export function useSaveTemplate() {
  const { storage, card } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (template: CustomTemplate) =>
      writeSavedTemplate(storage, {
        id: card.createId(),
        createdAt: new Date().toISOString(),
        template,
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_TEMPLATES_QUERY_KEY }),
  });
}

export function useDeleteTemplate() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => deleteSavedTemplate(storage, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_TEMPLATES_QUERY_KEY }),
  });
}
