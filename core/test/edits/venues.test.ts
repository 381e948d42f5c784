import { expect, test } from 'vitest';
import { mayDuplicate, venueBox, venuesAround } from '../../src/edits/venues.ts';
import type { OsmElement, Tags } from '../../src/osm.ts';
import { NEW_PLACE_KINDS } from '../../src/questions/add-table.ts';

const HERE = { lat: 0, lon: 10 };
const STAMP = { version: 1, timestamp: '2026-05-01T10:00:00Z' };

function node(id: number, tags: Tags, northM = id, eastM = 0): OsmElement {
  return { type: 'node', id, ...STAMP, lat: northM / 111_195, lon: 10 + eastM / 111_195, tags };
}

const idsAround = (elements: OsmElement[]) =>
  venuesAround(HERE, elements).map(({ osmId }) => osmId);

test('nearby places that people go into are offered, the closest first', () => {
  expect(
    idsAround([
      node(60, { shop: 'toys' }),
      node(20, { amenity: 'cafe' }),
      node(30, { changing_table: 'yes' }),
      node(90, { amenity: 'cafe' }),
      node(1, { amenity: 'bench' }),
      node(2, { amenity: 'toilets', access: 'private' }),
      node(3, { shop: 'vacant' }),
    ]),
  ).toEqual([20, 30, 60]);
});

test('a mall is offered from its middle, far from its corners', () => {
  const corners = [node(1, {}, -100, -100), node(2, {}, 100, -100), node(3, {}, 100, 100)];
  const mall: OsmElement = {
    type: 'way',
    id: 9,
    ...STAMP,
    nodes: [1, 2, 3, 1],
    tags: { shop: 'mall' },
  };
  expect(idsAround([...corners, mall])).toEqual([9]);
});

test.for(NEW_PLACE_KINDS)('a place added as %s is offered to the next user', (kind) => {
  expect(idsAround([node(1, Object.fromEntries([kind.split('=')]))])).toEqual([1]);
});

test('neighbouring positions ask for the same box', () => {
  expect(venueBox({ lat: 52.5203, lon: 13.4053 })).toEqual([52.519, 13.403, 52.522, 13.408]);
  expect(venueBox({ lat: 52.5207, lon: 13.4057 })).toEqual([52.519, 13.403, 52.522, 13.408]);
});

test.for([
  [node(50, { amenity: 'cafe', name: 'Other' }), true],
  [node(50, { shop: 'bakery', name: 'LINDE' }), true],
  [node(5, { shop: 'shoes' }), true],
  [node(50, { shop: 'shoes' }), false],
] as const)('a new Café Linde may duplicate $0.tags at $0.id m: $1', ([element, expected]) => {
  const [venue] = venuesAround(HERE, [element]);
  expect(mayDuplicate(HERE, { amenity: 'cafe', name: 'Café Linde' }, venue!)).toBe(expected);
});
