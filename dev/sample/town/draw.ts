import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Random } from '../random.ts';
import type { Layers } from '../write-tiles.ts';
import { pointsOf } from './bend.ts';
import { blobIn, closed, gardenOf } from './greenery.ts';
import type { House } from './houses.ts';
import { RAILWAY, REACH_M, RIVER, type Layout } from './lay-out.ts';
import { along, outlineOf, type Ray, type Spot } from './plot.ts';

/** The town in the layers of the OpenMapTiles schema. */
export function draw({ roads, parks, woods }: Layout, houses: House[], random: Random): Layers {
  const gardens = parks.map((park) => gardenOf(park, random));
  return {
    water: [
      area(riverBand(0), { class: 'river' }),
      ...gardens.flatMap(({ ponds }) => ponds).map((pond) => area(pond, { class: 'lake' })),
    ],
    landcover: [
      area(riverBand(26), { class: 'grass' }),
      ...parks.map((park) => area(outlineOf(park), { class: 'grass' })),
      ...woods.map((wood) => area(blobIn(wood, random, 0.6, 1), { class: 'wood' })),
    ],
    building: houses.map(({ plot }) => area(outlineOf(plot), {})),
    transportation: [
      ...roads.map((road) => line(road.ends, { class: road.class })),
      ...gardens.flatMap(({ paths }) => paths).map((path) => line(path, { class: 'path' })),
      ...[-4, 4].map((left) => line(beside(RAILWAY, left), { class: 'rail' })),
    ],
    transportation_name: roads.map((road) =>
      line(road.ends, { class: road.class, name: road.name }),
    ),
  };
}

const beside = (ray: Ray, left: number) => [along(ray, -REACH_M, left), along(ray, REACH_M, left)];

function riverBand(margin: number): Spot[] {
  const bank = (side: number) =>
    Array.from({ length: REACH_M / 20 }, (_, step) => {
      const ahead = side * (step * 40 - REACH_M);
      const swell = margin ? 0 : 6 * Math.sin(ahead / 130 + side) + 4 * Math.sin(ahead / 310);
      return along(RIVER, ahead, side * (30 + swell + margin));
    });
  return [...bank(1), ...bank(-1)];
}

const positionsOf = (spots: Spot[]) => pointsOf(spots).map(({ lon, lat }) => [lon, lat]);

function feature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

function line(spots: Spot[], properties: GeoJsonProperties): Feature {
  return feature({ type: 'LineString', coordinates: positionsOf(spots) }, properties);
}

function area(ring: Spot[], properties: GeoJsonProperties): Feature {
  return feature({ type: 'Polygon', coordinates: [positionsOf(closed(ring))] }, properties);
}
