import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** A file of the optional real sample that lies beside the repository. */
export function realData(name = '') {
  return fileURLToPath(new URL(`../../../../shared/data/${name}`, import.meta.url).href);
}

export const hasRealData = existsSync(realData());
