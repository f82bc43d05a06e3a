import { useState } from 'react';

import type { AccessProblem } from '@/src/features/health/accessInstructions';

import { useHealthAccess, useRequestHealthAccess } from './queries/healthAccess';
import { useExclusiveTask } from './useExclusiveTask';
import { useToast } from './useToast';

/** Requests health access. `problem` is null until something prevents access. */
export function useHealthConnection() {
  const accessQuery = useHealthAccess();
  const request = useRequestHealthAccess();
  const showToast = useToast();
  const runExclusively = useExclusiveTask();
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
    const result = await request.mutateAsync().catch(() => 'failed' as const);
    setRequestProblem(result === 'denied' || result === 'failed' ? result : null);
    if (result === problem) showToast('Runprint still cannot read your runs.', 'info');
    if (result === 'unknown' && accessQuery.data === 'unknown') {
      showToast('Runprint still finds no workouts.', 'info');
    }
  };

  return {
    problem,
    isRequesting: request.isPending,
    requestAccess: () => runExclusively(requestAccess),
  };
}
