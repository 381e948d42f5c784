import { osmTypeSchema, tagsSchema } from '@changing-table/core/osm';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { elementsOf, type Place } from './elements.ts';
import type { Sample } from './sample.ts';

/** In Wedding, near the one green table that the sample has among Berlin's detailed streets. */
const HOME = { lat: 52.5497, lon: 13.3573 };

const pointSchema = z.object({ lat: z.number(), lon: z.number() });
const objectSchema = z.object({
  type: osmTypeSchema,
  id: z.int(),
  version: z.int().default(1),
  timestamp: z.iso.datetime().default('2024-05-01T10:00:00Z'),
  tags: tagsSchema,
});
const exportSchema = z.object({
  elements: z.array(
    z.union([
      objectSchema.extend(pointSchema.shape),
      objectSchema
        .extend({ center: pointSchema })
        .transform(({ center, ...object }) => ({ ...object, ...center })),
    ]),
  ),
});

/** Reads a folder of real OpenStreetMap data in place. */
export async function readRealSample(folder: string): Promise<Sample> {
  const tables = await readExport(join(folder, 'tables.json'));
  const venues = await readExport(join(folder, 'venues.json'));
  return {
    elements: elementsOf([...tables, ...venues]),
    basemap: join(folder, 'basemap.pmtiles'),
    addresses: join(folder, 'munich-centre.osm.pbf'),
    home: HOME,
  };
}

async function readExport(path: string): Promise<Place[]> {
  return exportSchema.parse(JSON.parse(await readFile(path, 'utf8'))).elements;
}
