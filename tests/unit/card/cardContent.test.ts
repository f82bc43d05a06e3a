import { createSampleRun } from '@/dev/samples/sampleRun';
import { FIXED_PLANS, ULTRA_PLAN } from '@/dev/samples/sampleSets';
import { createHealthFake } from '@/dev/healthFake';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { createCardContent } from '@/src/features/card/cardContent';
import { loadRunRecording } from '@/src/features/health/loadRunRecording';

const START = new Date('2027-01-10T07:00:00+01:00');

async function createContent(plan, { unit = 'km', hideRouteEnds = true } = {}) {
  const health = createHealthFake({ runs: [createSampleRun({ ...plan, start: START })] });
  const recording = await loadRunRecording(health, plan.id);
  return createCardContent(analyzeRun(recording, unit), { hideRouteEnds });
}

test('formats the values of a run', async () => {
  expect(await createContent(FIXED_PLANS.fiveKm)).toMatchObject({
    distance: { value: '5.00', unit: 'km' },
    duration: { value: '25:00', unit: '' },
    pace: { value: '5:00', unit: '/km' },
    date: 'Sun 10 Jan 2027',
  });
});

test('follows the unit', async () => {
  const { distance } = await createContent(FIXED_PLANS.fiveKm, { unit: 'mi' });

  expect(distance).toEqual({ value: '3.11', unit: 'mi' });
});

test('has no heart rate when none was recorded', async () => {
  expect((await createContent(FIXED_PLANS.noHeartRate)).heartRate).toBeUndefined();
});

test('has no route or profile for a treadmill run', async () => {
  const { route, elevationProfile } = await createContent(FIXED_PLANS.treadmill);

  expect([route, elevationProfile]).toEqual([undefined, undefined]);
});

test('omits the first 200 m of the route when the ends are hidden', async () => {
  const { route } = await createContent(FIXED_PLANS.fiveKm);

  expect(route.segments[0][0].distanceM).toBeGreaterThanOrEqual(200);
});

test('keeps the whole route when the ends are shown', async () => {
  const { route } = await createContent(FIXED_PLANS.fiveKm, { hideRouteEnds: false });

  expect(route.segments[0][0].distanceM).toBeLessThan(10);
});

test('labels a partial last split with the total distance', async () => {
  const { splits } = await createContent(FIXED_PLANS.noHeartRate);

  expect(splits.map(({ label }) => label)).toEqual(['1', '2', '3', '4', '5', '6', '7', '7.24']);
});

test('groups the splits of a long run', async () => {
  const { splits } = await createContent(ULTRA_PLAN);

  expect(splits.map(({ label }) => label).join(' ')).toBe('20 40 60 80 100 120 140 160 160.93');
});
