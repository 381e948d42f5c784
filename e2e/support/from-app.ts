import { createRequire } from 'node:module';
import type * as Messages from '../../app/src/features/language/i18n.ts';
import type * as Palettes from '../../app/src/ui/palette.ts';

// The app is a CommonJS package, whose named exports Playwright cannot import on Node 20.
const require = createRequire(import.meta.url);

export const {
  activateLanguage,
  i18n,
}: typeof Messages = require('../../app/src/features/language/i18n.ts');
export const { DARK, LIGHT }: typeof Palettes = require('../../app/src/ui/palette.ts');
