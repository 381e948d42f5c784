import type { TagValues } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import { spotSchema, type Spot } from '../table.ts';
import { spotOf } from '../tags/room.ts';

export const ROOM_CHOICES = [
  'female_toilet',
  'male_toilet',
  'both',
  'unisex_toilet',
  'wheelchair_toilet',
  'dedicated_room',
] as const;
export type RoomChoice = (typeof ROOM_CHOICES)[number];

export function spotsOf(choice: RoomChoice): Spot[] {
  return choice === 'both' ? ['female_toilet', 'male_toilet'] : [choice];
}

/** Records exactly these spots. Text that names no known spot is somebody's knowledge, and stays. */
export function locatedIn(spots: Spot[], tags: Tags): TagValues {
  const unreadable = (tags['changing_table:location'] ?? '').split(';').map((item) =>
    item
      .split(',')
      .filter((part) => !spotOf(part))
      .join(',')
      .trim(),
  );
  const items = [...spotSchema.options.filter((spot) => spots.includes(spot)), ...unreadable];
  return { 'changing_table:location': items.filter(Boolean).join(';') || null };
}
