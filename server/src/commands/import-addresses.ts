import { importAddresses } from '../search/addresses/import-addresses.ts';
import { pbfExtract } from '../search/addresses/pbf.ts';
import { importFile } from './import-file.ts';

const STEPS = {
  relation: 'Step 1 of 4, reading relations',
  way: 'Step 2 of 4, reading ways',
  node: 'Step 3 of 4, reading nodes',
  storing: 'Step 4 of 4, storing',
};
const PERCENT_PER_LINE = 10;

await importFile('npm run import-addresses -- FILE.osm.pbf', async (pool, path) => {
  let reported = 0;
  const extract = pbfExtract(path, (share) => {
    if (share * 100 < reported + PERCENT_PER_LINE) return;
    reported = Math.floor(share * 100);
    console.error(`  ${reported}%`);
  });
  const { streets, addresses } = await importAddresses(pool, extract, (step) => {
    reported = 0;
    console.error(STEPS[step]);
  });
  return `Imported. Streets: ${streets}. House numbers: ${addresses}.`;
});
