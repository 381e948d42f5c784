import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_FOLDER, exportApp } from '../app/scripts/expo-cli.mts';

// Exports each platform as it ships, and reads from the source maps which files went in.
// Arguments are passed on to `expo export`.

const FOLDER = join(APP_FOLDER, '.cache/checked-bundle');
const DEV_CODE = /(^|\/)(dev|test|e2e|bench|scripts|server\/src)\//;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function sourcesOf({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => sourcesOf(map))];
}

async function ownFilesInExport(): Promise<string[]> {
  const names = await readdir(FOLDER, { recursive: true });
  const maps = await Promise.all(
    names
      .filter((name) => name.endsWith('.map'))
      .map((name) => readFile(join(FOLDER, name), 'utf8')),
  );
  return maps
    .flatMap((map) => sourcesOf(JSON.parse(map)))
    .map((file) => file.replace(join(APP_FOLDER, '..'), ''))
    .filter((file) => !file.includes('node_modules/'));
}

for (const platform of ['web', 'ios', 'android'] as const) {
  await exportApp(platform, FOLDER, ['--source-maps', ...process.argv.slice(2)]);
  const files = await ownFilesInExport();
  await rm(FOLDER, { recursive: true });

  const [own, other] = platform === 'web' ? ['browser', 'phone'] : ['phone', 'browser'];
  const faults = files
    .filter((file) => DEV_CODE.test(file) || file.includes(`/platform/${other}/`))
    .map((file) => `holds ${file}`);
  // Or an unreadable source map would pass for a clean one.
  if (!files.some((file) => file.includes(`app/src/platform/${own}/`))) {
    faults.push('lacks its own services');
  }

  for (const fault of faults) console.error(`The ${platform} bundle ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`The ${platform} bundle holds ${files.length} of our files, and no dev code.`);
}
