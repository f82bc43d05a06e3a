import { useQuery } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';

import type { Timestamp } from '@/src/types/workout';

const POLL_INTERVAL_MS = 30_000;

const getTodayStart = () => startOfToday().getTime();

/** The start of today. It changes at midnight and when the phone's time zone changes. */
export function useToday(): Timestamp {
  return useQuery({
    queryKey: ['today'],
    queryFn: getTodayStart,
    initialData: getTodayStart,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  }).data;
}
