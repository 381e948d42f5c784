import type { Reading } from './readings.ts';

/** Whether the area's words are all names with these keys. After the name, the last may be unfinished. */
export function namesArea(
  { area, leads }: Pick<Reading, 'area' | 'leads'>,
  keys: string[],
): boolean {
  let typed = '';
  for (const [at, word] of area.entries()) {
    typed += word;
    if (!keys.some((key) => key.startsWith(typed))) return false;
    if (keys.includes(typed) && namesArea({ area: area.slice(at + 1), leads }, keys)) return true;
  }
  return area.length === 0 || (leads && typed.length > 1);
}
