import { median } from 'd3-array';

import type { StageKind } from '@/src/types/workout';

type MeasuredStage = { durationSec: number; distanceM: number | null };

/** A shorter stage is an accidental lap press, and has no meaningful pace. */
export const MIN_STAGE_SEC = 5;
/** Speeds within this factor of each other count as the same pace. */
const SAME_PACE_FACTOR = 1.08;

/** Returns whether each of the consecutive `speeds` is work, given the warm-up's speed. */
function detectWork(speeds: number[], easySpeed: number): boolean[] {
  const getNeighbours = (index: number) =>
    [speeds[index - 1], speeds[index + 1]].filter((speed) => speed !== undefined);
  const isPeak = speeds.map((speed, index) => speed > Math.max(...getNeighbours(index)));
  const workSpeed = median(speeds.filter((_, index) => isPeak[index])) ?? 0;
  return speeds.map((speed, index) => {
    if (isPeak[index] && speed > easySpeed * SAME_PACE_FACTOR) return true;
    const isTrough = speed * SAME_PACE_FACTOR < Math.min(...getNeighbours(index));
    return !isTrough && speed * SAME_PACE_FACTOR >= workSpeed;
  });
}

function findWorkIndices(stages: MeasuredStage[]): number[] {
  const timed = stages
    .map((stage, index) => ({ ...stage, index }))
    .filter(({ durationSec }) => durationSec >= MIN_STAGE_SEC);
  const speeds = timed.map(({ distanceM, durationSec }) => (distanceM ?? 0) / durationSec);
  const isWork = speeds.some((speed) => speed > 0)
    ? detectWork(speeds, speeds[0])
    : speeds.map((_, position) => position % 2 === 1);
  return timed
    .filter(({ index }, position) => isWork[position] && index > 0 && index < stages.length - 1)
    .map(({ index }) => index);
}

/** Infers each stage's kind from its position and pace. Without distances, kinds alternate. */
export function inferStageKinds(stages: MeasuredStage[]): StageKind[] {
  const workIndices = findWorkIndices(stages);
  const workIndexSet = new Set(workIndices);
  const lastWorkIndex = workIndices[workIndices.length - 1];
  return stages.map((_, index) => {
    if (index === stages.length - 1) return 'cooldown';
    if (workIndexSet.has(index)) return 'work';
    if (workIndices.length === 0 || index < workIndices[0]) return 'warmup';
    return index > lastWorkIndex + 1 ? 'cooldown' : 'recovery';
  });
}
