import { loadRunRecording } from '@/src/features/health/loadRunRecording';
import {
  addAmount,
  addSeries,
  addSession,
  buildLocation,
  native,
  QUOTA_ERROR,
  store,
} from '@/tests/support/healthConnectStandIn';
import { listYear } from '@/tests/support/healthRunTimes';

import { health } from './healthConnectFixture';

const RUN_COUNT = 400;
const RUN_INTERVAL_MIN = 1300;

/** Adds a year of runs, with one record of each type per run, as most running apps write them. */
function addYearOfRuns() {
  for (let index = 0; index < RUN_COUNT; index++) {
    const from = -index * RUN_INTERVAL_MIN;
    const to = from + 25;
    addSession({
      id: `run-${index}`,
      from,
      exerciseRoute: { type: 'DATA', route: [buildLocation(from)] },
    });
    addAmount('Distance', from, to, 5000 + index);
    addAmount('TotalCaloriesBurned', from, to, 350);
    addAmount('ElevationGained', from, to, 40);
    addSeries('HeartRate', [
      [from, 150],
      [to, 150],
    ]);
    addSeries('StepsCadence', [
      [from, 170],
      [to, 170],
    ]);
    addSeries('Power', [
      [from, 250],
      [to, 250],
    ]);
  }
}

/** Makes the newest run's distance records more than one batch holds. */
function addDenseDistance() {
  for (let index = 0; index < 250; index++)
    addAmount('Distance', -index / 10 - 1, -index / 10 - 0.9, 1);
}

async function listScrollAndRefresh() {
  for (const { id } of await listYear(health)) await health.getRoute(id);
  await listYear(health);
}

beforeEach(addYearOfRuns);

describe('a year of 400 runs, against a quota of about 2000 reads in 15 minutes', () => {
  test('every run gets its own distance from the batches', async () => {
    const distancesM = (await listYear(health)).map(({ distanceM }) => distanceM);
    expect(distancesM).toEqual(Array.from({ length: RUN_COUNT }, (_, index) => 5000 + index));
  });

  test('the list reads no sample series and no single session', async () => {
    await listYear(health);
    const readTypes = new Set(native.readRecords.mock.calls.map(([type]) => type));
    expect(readTypes).toEqual(new Set(['ExerciseSession', 'Distance']));
    expect(native.readRecord).not.toHaveBeenCalled();
  });

  test('listing, scrolling and refreshing take at most 850 reads', async () => {
    await listScrollAndRefresh();
    expect(store.readCount).toBeLessThanOrEqual(850);
  });

  test('with dense distance records they take at most 1250 reads', async () => {
    addDenseDistance();
    await listScrollAndRefresh();
    expect(store.readCount).toBeLessThanOrEqual(1250);
  });

  test('listing and then loading every run for a report take at most 1450 reads', async () => {
    for (const { id } of await listYear(health)) await loadRunRecording(health, id);
    expect(store.readCount).toBeLessThanOrEqual(1450);
  });

  test('loading one run reads each record type at most once', async () => {
    await loadRunRecording(health, 'run-0');
    expect(store.readCount).toBeLessThanOrEqual(9);
  });

  test('the list stops reading when the quota is exhausted', async () => {
    store.errors.HeartRate = QUOTA_ERROR;
    await expect(listYear(health)).rejects.toMatchObject({ code: 'quotaExceeded' });
    await new Promise((resolve) => setTimeout(resolve, 0));
    expect(native.aggregateRecord.mock.calls.length).toBeLessThan(20);
  });
});
