import type { HealthSource } from '@/src/types/health';
import type { RunRecording } from '@/src/types/workout';

import { withReadTimeout } from './withReadTimeout';

/** Reads everything stored for one run. Shows no prompt: request route access first. */
export async function loadRunRecording(health: HealthSource, id: string): Promise<RunRecording> {
  const [workout, route, heartRate, splitsInput, stages, dynamics] = await withReadTimeout(
    Promise.all([
      health.getWorkout(id),
      health.getRoute(id),
      health.getHeartRate(id),
      health.getSplitsInput(id),
      health.getStages(id),
      health.getDynamics(id),
    ]),
  );
  return {
    workout,
    route: route ?? [],
    heartRate: heartRate ?? [],
    pauses: splitsInput?.pauses ?? [],
    distanceSamples: splitsInput?.distanceSamples ?? [],
    stages: stages ?? [],
    dynamics,
  };
}
