import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { FakeRun } from '@/dev/healthFake';

import { createSampleRun, type SampleRunPlan } from './sampleRun';

type UndatedPlan = Omit<SampleRunPlan, 'start'>;

const SEED = 20270110;

export const FIXED_PLANS = {
  fiveKm: { id: 'five-km', distanceM: 5000, durationSec: 1500 },
  noHeartRate: {
    id: 'no-heart-rate',
    distanceM: 7240,
    durationSec: 2418,
    terrain: 'trail',
    avgHeartRate: null,
    sourceName: 'Phone GPS',
  },
  intervals: {
    id: 'intervals',
    distanceM: 9120,
    durationSec: 2760,
    avgHeartRate: 158,
    repetitionCount: 5,
  },
  treadmill: { id: 'treadmill', distanceM: 11020, durationSec: 3510, terrain: 'treadmill' },
} satisfies Record<string, UndatedPlan>;

export const ULTRA_PLAN: UndatedPlan = {
  id: 'ultra',
  distanceM: 160_934,
  durationSec: 100_799,
  terrain: 'trail',
  avgHeartRate: 132,
};

/** One entry per weekday, starting on Sunday. Null is a rest day. */
const TRAINING_WEEK = [
  { distanceM: 18_000, paceSecPerKm: 325, avgHeartRate: 148, terrain: 'trail' },
  null,
  { distanceM: 9000, paceSecPerKm: 295, avgHeartRate: 159, repetitionCount: 6 },
  { distanceM: 7000, paceSecPerKm: 335, avgHeartRate: 139 },
  { distanceM: 10_500, paceSecPerKm: 285, avgHeartRate: 161 },
  null,
  { distanceM: 6000, paceSecPerKm: 345, avgHeartRate: 136, terrain: 'trail' },
] as const;

const TRAINING_SESSIONS = TRAINING_WEEK.filter((session) => session !== null);

type TrainingSession = (typeof TRAINING_SESSIONS)[number];

function createTrainingRun(session: TrainingSession, start: Date, index: number): FakeRun {
  const random = randomLcg(SEED * (index + 1));
  const distanceM = Math.round(session.distanceM * (0.8 + 0.4 * random()));
  const paceSecPerKm = session.paceSecPerKm * (0.96 + 0.08 * random());
  return createSampleRun({
    ...session,
    id: `run-${index}`,
    start: addMinutes(start, Math.round(50 * random())),
    distanceM,
    durationSec: Math.round((distanceM / 1000) * paceSecPerKm),
    avgHeartRate: session.avgHeartRate + Math.round(6 * random() - 3),
  });
}

const setHour = (day: Date, hours: number) => set(startOfDay(day), { hours });

/** The fixed runs, all on `day`, newest first in the order of `FIXED_PLANS`. */
export function createFixedRuns(day: Date): FakeRun[] {
  return Object.values(FIXED_PLANS).map((plan, index) =>
    createSampleRun({ ...plan, start: setHour(day, 18 - 3 * index) }),
  );
}

/** A year of training up to `today`. The most recent runs are the fixed ones. */
export function createSampleYear(today: Date): FakeRun[] {
  const fixedRuns = Object.values(FIXED_PLANS).map((plan, dayCount) =>
    createSampleRun({
      ...plan,
      start: addMinutes(setHour(subDays(today, dayCount), 7), 13 * dayCount),
    }),
  );
  const trainingRuns = range(fixedRuns.length, 365).flatMap((dayCount) => {
    const day = subDays(today, dayCount);
    const session = TRAINING_WEEK[day.getDay()];
    const isSkipped = dayCount % 17 === 0;
    const start = setHour(day, dayCount % 3 === 0 ? 17 : 7);
    return session && !isSkipped ? [createTrainingRun(session, start, dayCount)] : [];
  });
  return [...fixedRuns, ...trainingRuns];
}

/** `runCount` runs at equal intervals over `dayCount` days. */
export function createSpreadRuns(runCount: number, firstDay: Date, dayCount: number): FakeRun[] {
  const firstStart = setHour(firstDay, 7);
  const spanMinutes = differenceInMinutes(addDays(startOfDay(firstDay), dayCount), firstStart) - 60;
  return range(runCount).map((index) =>
    createTrainingRun(
      TRAINING_SESSIONS[index % TRAINING_SESSIONS.length],
      addMinutes(firstStart, Math.floor((index * spanMinutes) / runCount)),
      index,
    ),
  );
}
