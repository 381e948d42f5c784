import type { Tags } from '../osm.ts';

/** Keys that say what a place is, the most telling first. */
const MAIN_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'healthcare',
  'railway',
  'aeroway',
  'public_transport',
  'highway',
  'office',
  'craft',
];
const NOT_IN_USE = [
  'disused',
  'abandoned',
  'demolished',
  'razed',
  'removed',
  'destroyed',
  'closed',
  'was',
  'construction',
  'proposed',
];
const DEAD_KEYS = new Set(NOT_IN_USE.flatMap((stage) => MAIN_KEYS.map((key) => `${stage}:${key}`)));
const DEAD_VALUES = new Set([...NOT_IN_USE, 'vacant']);

/** The live main tag, such as `amenity=cafe`. */
export function kindOf(tags: Tags): string | null {
  for (const key of MAIN_KEYS) {
    const value = tags[key];
    if (value && value !== 'no' && !DEAD_VALUES.has(value)) return `${key}=${value}`;
  }
  return null;
}

export function hasClosedDown(tags: Tags): boolean {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return true;
  if (kindOf(tags)) return false;
  return Object.entries(tags).some(
    ([key, value]) => DEAD_KEYS.has(key) || (MAIN_KEYS.includes(key) && DEAD_VALUES.has(value)),
  );
}
