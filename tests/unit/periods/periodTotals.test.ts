import { getPeriodTotals } from '@/src/features/periods/periodTotals';
import { buildWorkout } from '@/tests/support/buildWorkout';

test('weights the pace by distance', () => {
  const workouts = [buildWorkout(), buildWorkout({ distanceM: 15_000, durationSec: 5700 })];

  expect(getPeriodTotals(workouts)).toEqual({
    runCount: 2,
    distanceM: 20_000,
    durationSec: 7200,
    paceSecPerKm: 360,
  });
});

test.each([null, 0])('a run with distanceM=%s adds time but leaves the pace', (distanceM) => {
  const totals = getPeriodTotals([buildWorkout(), buildWorkout({ distanceM })]);

  expect(totals).toMatchObject({ durationSec: 3000, paceSecPerKm: 300 });
});

test('an empty period has zeros and no pace', () => {
  expect(getPeriodTotals([])).toEqual({
    runCount: 0,
    distanceM: 0,
    durationSec: 0,
    paceSecPerKm: null,
  });
});
