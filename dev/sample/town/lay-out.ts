import { STEMS, STREET_ENDINGS } from '../names.ts';
import type { Random } from '../random.ts';
import { along, apart, areaOf, between, centreOf, divide, sidesOf } from './plot.ts';
import type { Plot, Ray, Spot } from './plot.ts';

export interface Road {
  /** As OpenMapTiles names it. */
  class: 'primary' | 'secondary' | 'minor';
  name: string;
  ends: Spot[];
}

export interface Layout {
  roads: Road[];
  blocks: Plot[];
  parks: Plot[];
  woods: Plot[];
}

export const RIVER: Ray = { from: [0, -160], angle: -0.45 };
export const RAILWAY: Ray = { from: [0, 620], angle: -0.3 };
/** How far the river, the railway and the main roads run on through the country. */
export const REACH_M = 9000;

const RADIUS_M = 2900;
const EMBANKMENT_M = 62;
const BLOCK_M2 = 16_000;

const MAIN_ROADS: (Ray & Omit<Road, 'ends'>)[] = [
  { name: 'Brückenstraße', class: 'primary', from: [0, 0], angle: 0.95 },
  { name: 'Marktstraße', class: 'secondary', from: [150, 210], angle: -0.44 },
  { name: 'Bahnhofstraße', class: 'secondary', from: [-430, 100], angle: 1.62 },
  { name: 'Alte Landstraße', class: 'primary', from: [0, -900], angle: -0.12 },
  { name: 'Zollstraße', class: 'secondary', from: [780, -300], angle: 1.85 },
  { name: 'Nordring', class: 'secondary', from: [0, 1400], angle: 0.1 },
  { name: 'Westring', class: 'secondary', from: [-1400, 0], angle: 1.25 },
];

/** Divides the land by river, railway and main roads, and each district on down to its blocks. */
export function layOut(random: Random): Layout {
  const layout: Layout = { roads: [], blocks: [], parks: [], woods: [] };
  const names = STREET_ENDINGS.flatMap((ending) => STEMS.map((stem) => stem + ending));

  const unusedName = () => names.splice(random.whole(0, names.length / 3), 1)[0] ?? 'Feldweg';

  function openStreet(plots: Plot[], ray: Ray, name = unusedName(), gap = 0): Plot[] {
    const parts = plots.flatMap((plot) => divide(plot, ray, name, gap));
    for (const side of parts.flatMap(sidesOf).filter(({ street }) => street === name)) {
      const isOwn = gap > 0 || Math.cos(side.angle - ray.angle) > 0;
      const ends = [side.from, along(side, side.length)];
      if (isOwn) layout.roads.push({ class: 'minor', name, ends });
    }
    return parts;
  }

  function settle(plot: Plot): void {
    const [area, centre] = [areaOf(plot), centreOf(plot)];
    const outward = apart(centre, [0, 0]) / RADIUS_M;
    if (area < 30 * BLOCK_M2 && outward > random.between(0.62, 0.8)) {
      if (area > 4 * BLOCK_M2 && random.chance(0.4)) layout.woods.push(plot);
    } else if (area < BLOCK_M2 / 7 || (area < 20 * BLOCK_M2 * outward && random.chance(0.035))) {
      layout.parks.push(plot);
    } else if (area < BLOCK_M2 * (random.between(0.8, 1.5) + outward)) {
      layout.blocks.push(plot);
    } else {
      const longest = sidesOf(plot).reduce((a, b) => (b.length > a.length ? b : a));
      const from = between(centre, random.pick(plot).at, random.between(0, 0.22));
      const turned = (turn: number) => ({
        from,
        angle: longest.angle + turn + random.normal() / 12,
      });
      const halves = openStreet([plot], turned(Math.PI / 2));
      const hasCrossroads = area > 3.5 * BLOCK_M2 && area > 0.4 * longest.length ** 2;
      (hasCrossroads ? openStreet(halves, turned(0)) : halves).forEach(settle);
    }
  }

  const land = Array.from({ length: 12 }, (_, hour) => ({
    at: along({ from: [0, 0], angle: (hour * Math.PI) / 6 }, RADIUS_M),
    street: null,
  }));
  let districts = openStreet([land], RIVER, 'Uferstraße', EMBANKMENT_M);
  districts = districts.flatMap((plot) => divide(plot, RAILWAY, null, 14));
  for (const road of MAIN_ROADS) {
    districts = districts.flatMap((plot) => divide(plot, road, road.name));
    layout.roads.push({ ...road, ends: [along(road, -REACH_M), along(road, REACH_M)] });
  }
  const inward = (plot: Plot) => apart(centreOf(plot), [0, 0]);
  districts.toSorted((a, b) => inward(a) - inward(b)).forEach(settle);
  return layout;
}
