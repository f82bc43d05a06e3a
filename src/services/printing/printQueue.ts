import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { PrintHtml } from '@/src/types/reportServices';

export const PRINT_TIMEOUT_MS = 60_000;

/**
 * Runs one print at a time, because concurrent prints can hang on Android. The timeout covers a
 * web view whose renderer process has died, which never settles its promise.
 */
export function createPrintQueue(printHtml: PrintHtml): PrintHtml {
  const enqueue = pLimit(1);
  return (html) => enqueue(() => pTimeout(printHtml(html), { milliseconds: PRINT_TIMEOUT_MS }));
}
