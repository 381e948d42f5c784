import { ART_BOX, type Art } from '../../ui/pin-art.ts';

/** A drawing as an SVG document, in the middle of a square that may be larger. */
export function svgOf({ size, paths }: Art, side = size): string {
  const margin = (side - size) / 2;
  const shapes = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, strokeDasharray = 'none' }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" stroke-linecap="round" stroke-linejoin="round">
    <svg x="${margin}" y="${margin}" width="${size}" height="${size}" viewBox="${ART_BOX}">${shapes.join('')}</svg>
  </svg>`;
}
