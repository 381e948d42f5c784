import { createHash } from 'node:crypto';
import { svgOf } from '../../src/platform/phone/art-svg.ts';
import { imageName, MARKER_SIDE } from '../../src/platform/phone/map/image-name.ts';
import { DARK, LIGHT } from '../../src/ui/palette.ts';
import { flagArt, pinArt, userArt, type Art } from '../../src/ui/pin-art.ts';

const LOOKS = (['green', 'red', 'grey'] as const).flatMap((colour) =>
  [false, true].flatMap((pending) =>
    [false, true].map((selected) => ({ kind: 'table' as const, colour, pending, selected })),
  ),
);

const marker = (name: string, art: Art, side = art.size) => ({ name, side, svg: svgOf(art, side) });

/** Every marker of the phone's map, in both themes. */
export const MARKERS = [LIGHT, DARK].flatMap((palette) => [
  ...LOOKS.map((look) => marker(imageName(look, palette), pinArt(look, palette), MARKER_SIDE)),
  marker(imageName('user', palette), userArt(palette)),
  marker(imageName('flag', palette), flagArt(palette)),
]);

/** The bundler finds only images whose paths are spelled out. The digest shows when they are old. */
export function markerList(): string {
  const digest = createHash('sha256').update(JSON.stringify(MARKERS)).digest('hex').slice(0, 12);
  return [
    `// Written by \`npm run images -w app\` from drawings ${digest}.`,
    'export const MARKER_IMAGES: Record<string, number> = {',
    ...MARKERS.map(({ name }) => `  ${name}: require('./${name}.png'),`),
    '};\n',
  ].join('\n');
}
