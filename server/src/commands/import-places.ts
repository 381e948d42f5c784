import { importPlaces } from '../search/places/load-places.ts';
import { importFile } from './import-file.ts';

const PLACES_PER_LINE = 20_000;

await importFile('npm run import-places -- cities500.zip', async (pool, path) => {
  let reported = 0;
  const count = await importPlaces(pool, path, (places) => {
    if (places < reported + PLACES_PER_LINE) return;
    reported += PLACES_PER_LINE;
    console.error(`Read ${reported} places`);
  });
  return `Imported. Places: ${count}.`;
});
