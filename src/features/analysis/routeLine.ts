import { bisectLeft } from 'd3-array';

import type { RouteVertex } from '@/src/types/analysis';

import { getLast } from './curve';

/** `offsetsM` ascends, with one value per vertex. Returns null if `offsetM` is outside the line. */
export function locateOnLine(
  line: RouteVertex[],
  offsetsM: number[],
  offsetM: number,
): RouteVertex | null {
  if (offsetM < offsetsM[0] || offsetM > getLast(offsetsM)) return null;
  const index = bisectLeft(offsetsM, offsetM);
  if (index === 0) return line[0];
  const fraction = (offsetM - offsetsM[index - 1]) / (offsetsM[index] - offsetsM[index - 1]);
  const blend = (key: keyof RouteVertex) =>
    line[index - 1][key] + fraction * (line[index][key] - line[index - 1][key]);
  return { lat: blend('lat'), lon: blend('lon'), distanceM: blend('distanceM') };
}

/** Returns the part of `line` between two offsets, cut exactly. It is empty if there is none. */
export function sliceLine(
  line: RouteVertex[],
  offsetsM: number[],
  fromM: number,
  toM: number,
): RouteVertex[] {
  const part = [
    locateOnLine(line, offsetsM, fromM),
    ...line.filter((_, index) => offsetsM[index] > fromM && offsetsM[index] < toM),
    locateOnLine(line, offsetsM, toM),
  ].filter((vertex) => vertex !== null);
  return part.length > 1 ? part : [];
}
