import { useRef } from 'react';

/** Returns a function that runs a task, unless its previous task is still running. */
export function useExclusiveTask(): (task: () => Promise<unknown>) => Promise<void> {
  const isRunning = useRef(false);

  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task().finally(() => {
      isRunning.current = false;
    });
  };
}
