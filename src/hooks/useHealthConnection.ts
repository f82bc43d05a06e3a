import { useRef, useState } from 'react';

import type { AccessProblem } from '@/src/features/health/accessInstructions';

import { useHealthAccess, useRequestHealthAccess } from './queries/healthAccess';
import { useToast } from './useToast';

/** Requests health access. `problem` is null until something prevents access. */
export function useHealthConnection() {
  const accessQuery = useHealthAccess();
  const request = useRequestHealthAccess();
  const showToast = useToast();
  const isPromptOpen = useRef(false);
  // Outlasts a recheck, which can report 'notRequested' after a denial or a failed request.
  const [requestProblem, setRequestProblem] = useState<AccessProblem | null>(null);

  const getProblem = (): AccessProblem | null => {
    const access = accessQuery.data;
    if (access === undefined) return 'failed';
    if (access === 'denied' || access === 'unavailable' || access === 'updateRequired') {
      return access;
    }
    return requestProblem;
  };
  const problem = getProblem();

  const requestAccess = async () => {
    if (isPromptOpen.current) return;
    isPromptOpen.current = true;
    const result = await request.mutateAsync().catch(() => 'failed' as const);
    isPromptOpen.current = false;

    setRequestProblem(result === 'denied' || result === 'failed' ? result : null);
    if (result === problem) showToast('Runprint still cannot read your runs.', 'info');
  };

  return { problem, isRequesting: request.isPending, requestAccess };
}
