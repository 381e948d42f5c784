import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { drawAssets } from './art/assets.mts';

for (const [file, contents] of drawAssets()) {
  const path = join(import.meta.dirname, '../assets', file);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}
