/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Report cancelled: signal.aborted=true');
}

/** Lets React render and handle touches, including the one that cancels the report. */
export async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(signal);
}
