import type { Point } from '../geo.ts';
import type { Tags } from '../osm.ts';
import type { Table } from '../table.ts';
import { ACCESS_KEYS, readAccess } from './access.ts';
import { readChildAmenities, readWheelchair, WHEELCHAIR_KEYS } from './amenities.ts';
import { readFee } from './fee.ts';
import { hasClosedDown, kindOf } from './place.ts';
import { readRoom, ROOM_KEYS } from './room.ts';
import { firstText } from './words.ts';

/** Raise this with any change to how tags are read: it makes every app download the world again. */
export const TAG_RULES_VERSION = 2;

/** The values of `changing_table` that say there is one. */
export const TABLE_VALUES = ['yes', 'limited', 'room'];

/** The keys of `Table.tags`. */
export const ANSWERABLE_KEYS = [...ROOM_KEYS, ...ACCESS_KEYS, ...WHEELCHAIR_KEYS];

/** An OpenStreetMap object with a position and all its tags. */
export type TaggedPlace = Pick<
  Table,
  'osmType' | 'osmId' | 'lat' | 'lon' | 'version' | 'editedAt' | 'tags'
>;

export type ClockAt = (point: Point) => { timeZone: string; country: string | null };

export function hasTable(tags: Tags): boolean {
  return TABLE_VALUES.includes(tags.changing_table ?? '');
}

/** The record of a place, or null if it is not listed. Without a clock its hours are unknown. */
export function readTable(place: TaggedPlace, clockAt?: ClockAt): Table | null {
  const { osmType, osmId, lat, lon, version, editedAt, tags } = place;
  const kind = kindOf(tags);
  const answerable = readAnswerable(tags, kind);
  if (!answerable || hasClosedDown(tags)) return null;

  const hours = firstText(
    tags['changing_table:opening_hours'],
    tags['toilets:opening_hours'],
    tags.opening_hours,
  );
  return {
    osmType,
    osmId,
    lat,
    lon,
    version,
    editedAt,
    name: firstText(tags.name, tags.brand),
    kind,
    street: firstText(tags['addr:street'], tags['addr:place']),
    floor: firstText(tags['changing_table:level'], tags['toilets:level'], tags.level),
    hours: hours && clockAt ? { text: hours, ...clockAt(place) } : null,
    fee: readFee(tags),
    ...readChildAmenities(tags),
    ...answerable,
  };
}

/** The record as it will read once `Table.tags` have become these. */
export function retag(table: Table, tags: Tags): Table | null {
  const answerable = readAnswerable(tags, table.kind);
  return answerable && { ...table, ...answerable };
}

function readAnswerable(allTags: Tags, kind: Table['kind']) {
  if (!hasTable(allTags)) return null;
  const tags: Tags = {};
  for (const key of ANSWERABLE_KEYS) {
    const value = allTags[key];
    if (value !== undefined) tags[key] = value;
  }

  const room = readRoom(tags);
  const access = readAccess(tags, room.spots);
  if (!access) return null;
  const makeshift = tags.changing_table === 'limited';
  return { ...room, makeshift, ...access, ...readWheelchair(tags, kind), tags };
}
