import { AppState } from 'react-native';

async function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Starts `task` in the foreground, and repeats it if it fails after the app left the foreground. */
export async function runInForeground<Result>(task: () => Promise<Result>): Promise<Result> {
  await waitForForeground();
  let wasInterrupted = false;
  const subscription = AppState.addEventListener('change', (state) => {
    wasInterrupted ||= state === 'background';
  });
  try {
    return await task();
  } catch (error) {
    if (!wasInterrupted) throw error;
  } finally {
    subscription.remove();
  }
  return runInForeground(task);
}
