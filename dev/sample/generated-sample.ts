import { boxAround } from '@changing-table/core/geo';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { elementsOf } from './elements.ts';
import { inventRestOfWorld, STEADY_CITY } from './generate-tables.ts';
import { createPlaceInventor } from './invent-place.ts';
import { createRandom } from './random.ts';
import type { Sample } from './sample.ts';
import { addressesOf } from './town/addresses.ts';
import { pointOf } from './town/bend.ts';
import { draw } from './town/draw.ts';
import { housesOf } from './town/houses.ts';
import { layOut, REACH_M } from './town/lay-out.ts';
import { HOME, placesIn } from './town/places.ts';
import { pyramidOver, writeTiles, type Layers } from './write-tiles.ts';

const TABLES_ELSEWHERE = 3000;

/** An invented town in a small world. It lies where Berlin does, so that a search finds it. */
export async function generateSample(seed = 1): Promise<Sample> {
  const [random, invent] = [createRandom(seed), createPlaceInventor()];
  const layout = layOut(random);
  const houses = layout.blocks.flatMap((block) => housesOf(block, random));
  return {
    elements: elementsOf([
      ...placesIn(houses, random, invent),
      ...inventRestOfWorld(random, invent, TABLES_ELSEWHERE),
    ]),
    basemap: await cachedTiles(draw(layout, houses, random)),
    addresses: addressesOf(layout.roads, houses),
    home: pointOf(HOME),
  };
}

async function cachedTiles(layers: Layers): Promise<string> {
  const digest = createHash('sha256').update(JSON.stringify(layers)).digest('hex').slice(0, 12);
  const path = fileURLToPath(new URL(`../../.cache/town-${digest}.pmtiles`, import.meta.url));
  const tiles = pyramidOver(boxAround(STEADY_CITY, REACH_M));
  if (!existsSync(path)) await writeTiles(path, layers, tiles);
  return path;
}
