import { createSampleRun } from '@/dev/samples/sampleRun';
import { ULTRA_PLAN } from '@/dev/samples/sampleSets';
import { createThumbnailRoute } from '@/src/features/workouts/thumbnailRoute';
import { buildWorkout } from '@/tests/support/buildWorkout';

test('the thumbnail of a 160 km run has at most 150 vertices', () => {
  const run = createSampleRun({ ...ULTRA_PLAN, start: new Date('2027-01-10T07:00') });

  const vertices = createThumbnailRoute(run.workout, run.getRecording().route).segments.flat();

  expect(vertices.length).toBeGreaterThan(10);
  expect(vertices.length).toBeLessThanOrEqual(150);
});

test('a run without usable points has no thumbnail', () => {
  expect(createThumbnailRoute(buildWorkout(), [])).toBeNull();
});
