import { cumsum, pairs, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Point } from '@/src/types/geometry';

export type Terrain = 'streets' | 'trail';

type Random = () => number;

const ORIGIN = { lat: 47.3769, lon: 8.5417 };
const METERS_PER_DEGREE = 111_195;
const FULL_TURN = 2 * Math.PI;

/** Returns a smooth function of period 1 with values of roughly -1 to 1. */
export function createPeriodicNoise(random: Random, frequencies: number[]) {
  const waves = frequencies.map((frequency) => ({
    frequency,
    phase: random() * FULL_TURN,
    amplitude: ((0.3 + 0.4 * random()) * frequencies[0]) / frequency,
  }));
  return (fraction: number) =>
    waves.reduce(
      (total, { frequency, phase, amplitude }) =>
        total + amplitude * Math.sin(frequency * fraction * FULL_TURN + phase),
      0,
    );
}

function createLoop(random: Random, vertexCount: number, frequencies: number[]): Point[] {
  const [getOffsetX, getOffsetY] = range(2).map(() => createPeriodicNoise(random, frequencies));
  const aspectRatio = 0.5 + 0.4 * random();
  return range(vertexCount + 1).map((index) => {
    const fraction = index / vertexCount;
    return {
      x: Math.cos(fraction * FULL_TURN) + 0.5 * getOffsetX(fraction),
      y: (Math.sin(fraction * FULL_TURN) + 0.5 * getOffsetY(fraction)) * aspectRatio,
    };
  });
}

/** Replaces most edges of a coarse loop with two edges along a street grid. */
function createStreetLoop(random: Random): Point[] {
  const corners = createLoop(random, 14, [2, 3, 5]);
  const turns = pairs(corners).flatMap(([from, to]) =>
    random() < 0.3 ? [to] : [{ x: to.x, y: from.y }, to],
  );
  return [corners[0], ...turns];
}

/** Returns the position at each distance along a closed course of `lengthM`. */
export function createCourse(random: Random, terrain: Terrain, lengthM: number) {
  const vertices =
    terrain === 'streets'
      ? createStreetLoop(random)
      : createLoop(random, 500, [2, 3, 5, 8, 13, 21, 34]);
  const edgeLengths = pairs(vertices, (from, to) => Math.hypot(to.x - from.x, to.y - from.y));
  const offsets = [0, ...cumsum(edgeLengths)];
  const metersPerUnit = lengthM / offsets[offsets.length - 1];
  const getX = scaleLinear(
    offsets,
    vertices.map(({ x }) => x),
  );
  const getY = scaleLinear(
    offsets,
    vertices.map(({ y }) => y),
  );
  const rotation = random() * FULL_TURN;
  const latPerUnit = metersPerUnit / METERS_PER_DEGREE;
  const lonPerUnit = latPerUnit / Math.cos((ORIGIN.lat * Math.PI) / 180);

  return (distanceM: number) => {
    const x = getX(distanceM / metersPerUnit);
    const y = getY(distanceM / metersPerUnit);
    return {
      lat: ORIGIN.lat + (x * Math.sin(rotation) + y * Math.cos(rotation)) * latPerUnit,
      lon: ORIGIN.lon + (x * Math.cos(rotation) - y * Math.sin(rotation)) * lonPerUnit,
    };
  };
}
