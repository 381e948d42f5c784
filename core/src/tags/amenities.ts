import type { Tags } from '../osm.ts';
import type { Table, Wheelchair } from '../table.ts';
import { listOf, wordOf } from './words.ts';

export const WHEELCHAIR_KEYS = ['wheelchair', 'toilets:wheelchair'];

export function readWheelchair(
  tags: Tags,
  kind: Table['kind'],
): Pick<Table, 'wheelchair' | 'toiletWheelchair'> {
  const place = wheelchairOf(tags.wheelchair);
  const toilet = wheelchairOf(tags['toilets:wheelchair']);
  // On toilets in their own right the two keys mean the same.
  return kind === 'amenity=toilets'
    ? { wheelchair: place ?? toilet, toiletWheelchair: place ?? toilet }
    : { wheelchair: place, toiletWheelchair: toilet };
}

export function wheelchairOf(value: string | undefined): Wheelchair | null {
  const word = wordOf(value);
  if (word === 'designated' || word === 'only') return 'yes';
  return word === 'yes' || word === 'limited' || word === 'no' ? word : null;
}

export function readChildAmenities(
  tags: Tags,
): Pick<Table, 'playCorner' | 'playCornerRecorded' | 'highChair' | 'highChairRecorded'> {
  const playCorner = presence(tags.kids_area, tags['kids_area:indoor'], tags['kids_area:outdoor']);
  const highChair = presence(tags.highchair);
  return {
    playCorner: playCorner === true,
    playCornerRecorded: playCorner !== null,
    highChair: highChair === true,
    highChairRecorded: highChair !== null,
  };
}

function presence(...values: (string | undefined)[]): boolean | null {
  const words = values.flatMap((value) => listOf(value)).map(wordOf);
  const affirms = (word: string) =>
    ['yes', 'designated', 'indoor', 'outdoor'].includes(word) || Number(word) > 0;
  if (words.some(affirms)) return true;
  return words.includes('no') || words.includes('0') ? false : null;
}
