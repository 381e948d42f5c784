import type { Tags } from '@changing-table/core/osm';
import { houseName, streetName } from './names.ts';
import type { Random, Weighted } from './random.ts';

/** A main tag, and what the name of such a place begins with. */
const KINDS: Weighted<[key: string, value: string, title: string | null]> = [
  [40, ['amenity', 'toilets', null]],
  [14, ['amenity', 'cafe', 'Café']],
  [11, ['amenity', 'restaurant', 'Gasthaus']],
  [9, ['amenity', 'fast_food', 'Imbiss']],
  [8, ['shop', 'chemist', 'Drogerie']],
  [3, ['shop', 'supermarket', 'Markthalle']],
  [3, ['amenity', 'library', 'Bücherei']],
  [2, ['shop', 'department_store', 'Kaufhaus']],
  [2, ['shop', 'mall', 'Passage']],
  [2, ['tourism', 'museum', 'Museum']],
  [2, ['amenity', 'community_centre', 'Familienzentrum']],
  [2, ['amenity', 'fuel', 'Rasthof']],
  [1, ['leisure', 'sports_centre', 'Stadtbad']],
  [1, ['railway', 'station', 'Bahnhof']],
];

const ROOMS: Weighted<string> = [
  [26, 'wheelchair_toilet'],
  [20, 'female_toilet'],
  [17, 'unisex_toilet'],
  [12, 'dedicated_room'],
  [8, 'female_toilet;male_toilet'],
  [7, 'sales_area'],
  [5, 'room'],
  [3, 'male_toilet'],
  [2, 'next to the lifts'],
];

const WHEELCHAIR = ['yes', 'yes', 'yes', 'yes', 'limited', 'no'];

/** Each with the share of tables that carry it. A repeated value is a likelier one. */
const DETAILS: [share: number, key: string, values: string[]][] = [
  [0.6, 'wheelchair', WHEELCHAIR],
  [0.15, 'toilets:wheelchair', WHEELCHAIR],
  [0.15, 'level', ['0', '0', '0', '-1', '1', '2', '3']],
];
const TOILET_DETAILS: typeof DETAILS = [
  [0.7, 'fee', ['no', 'no', 'no', 'no', 'yes', '0.50 EUR', '1 EUR']],
  [0.5, 'access', ['yes', 'yes', 'yes', 'yes', 'yes', 'yes', 'customers', 'customers', 'key']],
  [0.06, 'centralkey', ['eurokey']],
];
const VENUE_DETAILS: typeof DETAILS = [
  [0.25, 'toilets:access', ['customers']],
  [0.15, 'kids_area', ['yes', 'yes', 'no']],
];
const EATING_DETAILS: typeof DETAILS = [[0.4, 'highchair', ['yes', 'yes', '2', 'no']]];

/** A place that says nothing of a changing table. */
export function inventVenueTags(random: Random, street = streetName(random)): Tags {
  const [key, value, title] = random.weighted(KINDS);
  const tags: Tags = { [key]: value };
  if (title) tags.name = `${title} ${houseName(random)}`;
  if (random.chance(title ? 0.7 : 0.1)) tags['addr:street'] = street;
  if (random.chance(title ? 0.7 : 0.35)) tags.opening_hours = inventHours(random);
  return tags;
}

/** A place with a listed table. In the real world, 13% have a room. */
export function inventTableTags(random: Random, street?: string, shareWithRoom = 0.13): Tags {
  const tags = inventVenueTags(random, street);
  tags.changing_table = random.chance(0.03) ? 'limited' : 'yes';
  if (random.chance(shareWithRoom)) {
    if (random.chance(0.02)) tags.changing_table = 'room';
    else tags['changing_table:location'] = random.weighted(ROOMS);
  }

  const servesFood = ['cafe', 'restaurant', 'fast_food'].includes(tags.amenity ?? '');
  const details = [
    ...DETAILS,
    ...(tags.amenity === 'toilets' ? TOILET_DETAILS : VENUE_DETAILS),
    ...(servesFood ? EATING_DETAILS : []),
  ];
  for (const [share, key, values] of details) {
    if (random.chance(share)) tags[key] = random.pick(values);
  }
  return tags;
}

function inventHours(random: Random): string {
  const time = (from: number, to: number) =>
    `${String(random.whole(from, to)).padStart(2, '0')}:${random.chance(0.8) ? '00' : '30'}`;
  const day = `${time(6, 10)}-${time(17, 22)}`;
  return random.weighted([
    [4, '24/7'],
    [6, `Mo-Su ${day}`],
    [4, `Mo-Sa ${day}; PH off`],
    [4, `Mo-Fr ${day}; Sa ${time(8, 10)}-${time(13, 18)}`],
    [2, `Tu-Su ${day}`],
    [1, `Mo-Su ${time(11, 17)}-${time(1, 2)}`],
    [1, `Apr-Oct ${day}`],
  ]);
}
