import type { Tags } from '@changing-table/core/osm';
import type { Place } from '../elements.ts';
import type { PlaceInventor } from '../invent-place.ts';
import { inventTableTags, inventVenueTags } from '../invent-tags.ts';
import type { Random } from '../random.ts';
import { pointOf } from './bend.ts';
import type { House } from './houses.ts';
import { apart, centreOf, type Spot } from './plot.ts';

/** On the main street, just north of the bridge. */
export const HOME: Spot = [0, 0];

const TABLES = 90;
const VENUES = 500;
/** More than in the real world, so that every screen has something to show. */
const SHARE_WITH_ROOM = 0.4;

/** A table of each colour on the first screen, whatever the dice say. */
const NEIGHBOURS: [near: Spot, tags: Tags][] = [
  [[60, -40], { amenity: 'toilets', level: '-1', fee: '0.50 EUR', wheelchair: 'limited' }],
  [
    [-70, 100],
    {
      amenity: 'restaurant',
      name: 'Gasthaus Mühlentor',
      'changing_table:location': 'female_toilet',
    },
  ],
  [
    [110, 190],
    {
      amenity: 'cafe',
      name: 'Café Lindenhof',
      'changing_table:location': 'unisex_toilet',
      opening_hours: 'Mo-Su 07:00-23:00',
      wheelchair: 'yes',
      highchair: 'yes',
      kids_area: 'yes',
    },
  ],
];

/** Tables and other venues, each in a house of its own, and more of them towards the centre. */
export function placesIn(houses: House[], random: Random, invent: PlaceInventor): Place[] {
  const vacant = houses
    .map(({ plot, street }) => ({ at: centreOf(plot), street }))
    .sort((a, b) => apart(a.at, HOME) - apart(b.at, HOME));

  function moveIn(index: number, tagsOn: (street: string) => Tags): Place[] {
    const taken = vacant.splice(Math.floor(index), 1);
    return taken.map(({ at, street }) => invent(random, pointOf(at), tagsOn(street)));
  }
  const somewhere = (from: number) => random.between(from, 1) ** 2.5 * (vacant.length - 1);

  const neighbours = NEIGHBOURS.flatMap(([near, tags]) => {
    const closest = vacant.reduce((a, b) => (apart(b.at, near) < apart(a.at, near) ? b : a));
    return moveIn(vacant.indexOf(closest), (street) => ({
      ...tags,
      changing_table: 'yes',
      'addr:street': street,
    }));
  });
  const tables = Array.from({ length: TABLES }, () =>
    moveIn(somewhere(0.22), (street) => inventTableTags(random, street, SHARE_WITH_ROOM)),
  );
  const venues = Array.from({ length: VENUES }, () =>
    moveIn(somewhere(0.05), (street) => inventVenueTags(random, street)),
  );
  return [neighbours, ...tables, ...venues].flat();
}
