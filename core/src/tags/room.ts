import type { Tags } from '../osm.ts';
import { spotSchema, type Room, type Spot, type Table } from '../table.ts';
import { listOf, wordOf } from './words.ts';

export const ROOM_KEYS = ['changing_table', 'changing_table:location', 'female', 'male', 'unisex'];

const SPELLINGS = new Map(
  spotSchema.options.flatMap((spot) =>
    [spot, `${spot}s`, spot.replace(/_(toilet|room)$/, '')].map((word) => [word, spot] as const),
  ),
);

/** `female_toilet` contains `male_toilet`, so compare whole words. */
export function spotOf(item: string): Spot | undefined {
  return SPELLINGS.get(wordOf(item));
}

export function readRoom(tags: Tags): Pick<Table, 'room' | 'spots' | 'roomText' | 'roomInferred'> {
  const items = listOf(tags['changing_table:location']);
  const named = items.map(spotOf);
  const spots = spotSchema.options.filter((spot) => named.includes(spot));
  if (items.length === 0 && tags.changing_table === 'room') spots.push('dedicated_room');

  const room = roomOf(withinSingleSexToilets(spots, tags));
  return {
    room,
    spots,
    roomText: items.filter((item) => !spotOf(item)).join(', ') || null,
    roomInferred: room !== roomOf(spots),
  };
}

function roomOf(spots: Spot[]): Room {
  const has = (spot: Spot) => spots.includes(spot);
  if (has('female_toilet') && has('male_toilet')) return 'unisex';
  if (has('unisex_toilet') || has('room') || has('sales_area') || has('outdoor')) return 'unisex';
  if (has('dedicated_room')) return 'dedicated';
  if (has('wheelchair_toilet')) return 'wheelchair';
  if (has('female_toilet')) return 'female';
  return has('male_toilet') ? 'male' : 'unknown';
}

/** A room or cubicle inside the women's toilets is no more open to a father than they are. */
function withinSingleSexToilets(spots: Spot[], tags: Tags): Spot[] {
  const admits = (key: string) => ['yes', 'only', 'designated'].includes(wordOf(tags[key]));
  const bars = (key: string) => wordOf(tags[key]) === 'no';
  const welcome = (sex: string) => Number(admits(sex)) - Number(bars(sex));
  if (admits('unisex') || welcome('female') === welcome('male')) return spots;

  const [only, other] =
    welcome('female') > welcome('male')
      ? (['female', 'male'] as const)
      : (['male', 'female'] as const);
  const toilet = `${only}_toilet` as const;
  if (spots.length === 0) return admits(only) && bars(other) ? [toilet] : [];
  return spots.map((spot) => (spot === 'room' || spot === 'wheelchair_toilet' ? toilet : spot));
}
