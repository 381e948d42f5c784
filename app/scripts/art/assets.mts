import { Resvg } from '@resvg/resvg-js';
import { DARK, LIGHT } from '../../src/ui/palette.ts';
import { ICON, logoSvg } from './logo.mts';
import { markerList, MARKERS } from './markers.mts';

function png(svg: string, pixels: number): Buffer {
  const fitTo = { mode: 'width', value: pixels } as const;
  return new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render().asPng();
}

/** The contents of app/assets, by path. */
export function drawAssets(): [path: string, contents: Buffer][] {
  const markers = MARKERS.flatMap(({ name, svg, side }): [string, Buffer][] => [
    [`markers/${name}@2x.png`, png(svg, 2 * side)],
    [`markers/${name}@3x.png`, png(svg, 3 * side)],
  ]);
  return [
    ['icon.png', png(ICON, 1024)],
    ['icon-android.png', png(logoSvg({ colour: LIGHT.onAction, scale: 0.52 }), 1024)],
    ['splash-light.png', png(logoSvg({ colour: LIGHT.action, scale: 1 }), 512)],
    ['splash-dark.png', png(logoSvg({ colour: DARK.action, scale: 1 }), 512)],
    ['web/icon-512.png', png(ICON, 512)],
    ['web/icon-192.png', png(ICON, 192)],
    ['web/favicon.png', png(logoSvg({ colour: LIGHT.action, scale: 1 }), 48)],
    ['markers/images.ts', Buffer.from(markerList())],
    ...markers,
  ];
}
