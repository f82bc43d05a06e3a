import { formatRunRow } from '@/src/features/workouts/runRowText';
import { buildWorkout } from '@/tests/support/buildWorkout';

test.each([null, 0])('a run with distanceM=%s leads with its time and has no pace', (distanceM) => {
  expect(formatRunRow(buildWorkout({ distanceM }), 'km', true)).toMatchObject({
    headline: { value: '25:00', unit: '' },
    duration: null,
    pace: null,
  });
});

test('the caption follows the clock format and marks an indoor run', () => {
  const { caption } = formatRunRow(buildWorkout({ isIndoor: true }), 'km', false);

  expect(caption).toMatch(/^Sun 10 Jan.* · 7:00 AM · Indoor$/);
});

test('the accessibility label includes what the icons show', () => {
  const workout = buildWorkout({ hasRoute: true, hasIntervals: true });

  expect(formatRunRow(workout, 'km', true).accessibilityLabel).toBe(
    'Sunday 10 January 2027 at 07:00, 5.00 km, time 25:00, pace 5:00 /km, route, heart rate, intervals',
  );
});
