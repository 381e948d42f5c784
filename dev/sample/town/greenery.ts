import type { Random } from '../random.ts';
import { along, areaOf, between, centreOf, sidesOf, type Plot, type Spot } from './plot.ts';

const POND_FROM_M2 = 28_000;

export interface Garden {
  ponds: Spot[][];
  paths: Spot[][];
}

/** Paths in from each corner, which in a large park end at a walk round a pond. */
export function gardenOf(park: Plot, random: Random): Garden {
  const middle = between(centreOf(park), random.pick(park).at, 0.2);
  if (areaOf(park) < POND_FROM_M2) return { ponds: [], paths: park.map(({ at }) => [at, middle]) };

  const walk = blobIn(park, random, 0.62, 0.92);
  const waysIn = park.map(({ at }, corner) => [
    at,
    walk[(corner * walk.length) / park.length] ?? middle,
  ]);
  return { ponds: [blobIn(park, random, 0.08, 0.6)], paths: [closed(walk), ...waysIn] };
}

/** A smooth, uneven ring that reaches between these shares of the way to the plot's edge. */
export function blobIn(plot: Plot, random: Random, least: number, most: number): Spot[] {
  const edge = sidesOf(plot).flatMap((side) => [side.from, along(side, side.length / 2)]);
  const ring = edge.map((spot) => between(centreOf(plot), spot, random.between(least, most)));
  return cutCorners(cutCorners(cutCorners(ring)));
}

export const closed = (ring: Spot[]) => [...ring, ...ring.slice(0, 1)];

function cutCorners(ring: Spot[]): Spot[] {
  return ring.flatMap((corner, index) => {
    const next = ring[(index + 1) % ring.length] ?? corner;
    return [between(corner, next, 0.25), between(corner, next, 0.75)];
  });
}
