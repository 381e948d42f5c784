import type { Reading } from './readings.ts';

/** Whether the words are all names from this list. The last may still be unfinished. */
export function namesArea(
  { area, leads }: Pick<Reading, 'area' | 'leads'>,
  keys: string[],
): boolean {
  const whole = area.join('');
  if (!whole || (leads && whole.length > 1 && keys.some((key) => key.startsWith(whole))))
    return true;
  return area.some(
    (_, at) =>
      keys.includes(area.slice(0, at + 1).join('')) &&
      namesArea({ area: area.slice(at + 1), leads }, keys),
  );
}
