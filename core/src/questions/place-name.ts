import { lengthOf } from '../search/text.ts';

export const LONGEST_NAME = 100;

/** A typed or pasted name as it will be written, with its length as OpenStreetMap counts it. */
export function readPlaceName(typed: string): { name: string; length: number } {
  const name = typed
    .replace(/\s/g, ' ')
    // Control characters, halves of an emoji and these two code points cannot stand in XML.
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize();
  return { name, length: lengthOf(name) };
}
