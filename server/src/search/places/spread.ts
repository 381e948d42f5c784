import { distanceM, wrapLon, type Point } from '@changing-table/core/geo';
import type { Town } from './dump.ts';
import { townRadiusOf } from './place.ts';

export type Spread = ReturnType<typeof createSpread>;

/** The circle that holds most of an area's towns. A box of them all would be mostly sea for Spain. */
export function createSpread() {
  let centre: Point = { lat: 0, lon: 0 };
  let [towns, population, squaredDistances] = [0, 0, 0];

  return {
    /** Welford's running mean and variance, which need no list of the towns. */
    add(town: Town) {
      const before = distanceM(centre, town);
      towns++;
      population += town.population;
      centre = {
        lat: centre.lat + (town.lat - centre.lat) / towns,
        lon: wrapLon(centre.lon + wrapLon(town.lon - centre.lon) / towns),
      };
      squaredDistances += before * distanceM(centre, town);
    },
    total() {
      const reach = Math.round(1.5 * Math.sqrt(squaredDistances / towns));
      return { ...centre, radius: Math.max(reach, townRadiusOf(population)), towns, population };
    },
  };
}
