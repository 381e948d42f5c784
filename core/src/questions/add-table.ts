import { applyEdit, changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import type { Wheelchair } from '../table.ts';
import { hasTable } from '../tags/read-table.ts';
import { readRoom } from '../tags/room.ts';
import type { Reply } from './reply.ts';
import { locatedIn, spotsOf, type RoomChoice } from './room-choice.ts';

/** The main tags that a new point can get. */
export const NEW_PLACE_KINDS = [
  'amenity=toilets',
  'amenity=cafe',
  'amenity=restaurant',
  'amenity=fast_food',
  'amenity=pub',
  'shop=bakery',
  'shop=supermarket',
  'shop=chemist',
  'shop=department_store',
  'shop=mall',
  'shop=yes',
  'amenity=library',
  'amenity=community_centre',
  'amenity=doctors',
  'amenity=fuel',
  'tourism=hotel',
  'tourism=museum',
  'leisure=sports_centre',
] as const;
export type NewPlaceKind = (typeof NEW_PLACE_KINDS)[number];

/** By their tags' keys. One that the user left open is absent, and is never written as "no". */
export interface AmenityAnswers {
  wheelchair?: Wheelchair;
  kids_area?: 'yes' | 'no';
  highchair?: 'yes' | 'no';
}

export interface NewTable extends AmenityAnswers {
  room: RoomChoice;
}

/** The amenities about which the tags say nothing. Adding a table overwrites no others. */
export function openAmenities(tags: Tags): (keyof AmenityAnswers)[] {
  const recorded = {
    wheelchair: tags.wheelchair,
    kids_area: tags.kids_area ?? tags['kids_area:indoor'] ?? tags['kids_area:outdoor'],
    highchair: tags.highchair,
  };
  return (['wheelchair', 'kids_area', 'highchair'] as const).filter((key) => !recorded[key]);
}

/** A table in a place that is on the map already. */
export function addToPlace(tags: Tags, value: NewTable): Reply<'add', NewTable> {
  const set = hasTable(tags)
    ? locatedIn([...readRoom(tags).spots, ...spotsOf(value.room)], tags)
    : { changing_table: 'yes', ...locatedIn(spotsOf(value.room), tags) };
  const amenities = openAmenities(tags).flatMap((key) => (value[key] ? [[key, value[key]]] : []));
  return {
    kind: 'add',
    value,
    comment: 'Add a changing table to a place',
    edit: changeOf(tags, { ...set, ...Object.fromEntries(amenities) }),
  };
}

/** A table in a place that is not on the map. The name has been through `readPlaceName`. */
export function addNewPlace(
  kind: NewPlaceKind,
  name: string,
  value: NewTable,
): Reply<'add', NewTable> {
  const place: Tags = { ...Object.fromEntries([kind.split('=')]), ...(name && { name }) };
  return {
    kind: 'add',
    value,
    comment: 'Add a place with a changing table',
    edit: { action: 'create', tags: applyEdit(addToPlace(place, value).edit, place) },
  };
}
