import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateSample } from './generated-sample.ts';
import { readRealSample } from './real-sample.ts';
import type { Sample } from './sample.ts';

const BESIDE_REPOSITORY = fileURLToPath(new URL('../../../shared/data', import.meta.url));

/** `source` is a folder of real data, or the word `generated`. */
export async function loadSample(source = process.env.SAMPLE_DATA): Promise<Sample> {
  source ||= existsSync(BESIDE_REPOSITORY) ? BESIDE_REPOSITORY : 'generated';
  return source === 'generated' ? generateSample() : readRealSample(resolve(source));
}
