import type { MarkerLook } from '../../../ui/map-view.ts';
import type { Palette } from '../../../ui/palette.ts';

/** A marker's whole image takes taps, so even the smallest pin is padded to this. */
export const MARKER_SIDE = 48;

export function imageName(
  look: Extract<MarkerLook, { kind: 'table' }> | 'user' | 'flag',
  { dark }: Palette,
): string {
  const words =
    typeof look === 'string'
      ? [look]
      : [look.colour, look.pending && 'pending', look.selected && 'selected'];
  return [...words, dark ? 'dark' : 'light'].filter(Boolean).join('_');
}
