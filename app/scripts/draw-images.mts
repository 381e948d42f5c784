import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DARK, LIGHT } from '../src/ui/palette.ts';
import { ICON, logoSvg } from './art/logo.mts';

const images: [file: string, svg: string, pixels: number][] = [
  ['icon.png', ICON, 1024],
  ['icon-android.png', logoSvg({ colour: LIGHT.onAction, scale: 0.52 }), 1024],
  ['splash-light.png', logoSvg({ colour: LIGHT.action, scale: 1 }), 512],
  ['splash-dark.png', logoSvg({ colour: DARK.action, scale: 1 }), 512],
  ['web/icon-512.png', ICON, 512],
  ['web/icon-192.png', ICON, 192],
  ['web/favicon.png', logoSvg({ colour: LIGHT.action, scale: 1 }), 48],
];

for (const [file, svg, pixels] of images) {
  const path = join(import.meta.dirname, '../assets', file);
  mkdirSync(dirname(path), { recursive: true });
  const options = {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  } as const;
  writeFileSync(path, new Resvg(svg, options).render().asPng());
}
