import { refOfElement } from '@changing-table/core/element-refs';
import type { OsmElement, TableRef } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { readOsmXml } from './osm-xml.ts';
import { MOST_REPLY_BYTES, readReply } from './overpass-replies.ts';
import { newestEditOf, placeBy } from './place.ts';
import { sight } from './sighting.ts';
import { snapshotOf, type Snapshot } from './snapshot.ts';

/** The world's tables and their outlines are a few hundred thousand objects. */
const MOST_OBJECTS = 3_000_000;
const AS_FILTERED = 'as "osmium tags-filter FILE nwr/changing_table -o tables.osm" writes it';

/** Reads the tables of the world from OSM XML, or from a saved Overpass reply. */
export async function readSnapshotFile(path: string): Promise<Snapshot> {
  // A PBF file that is cut between two blocks looks whole, and XML never does.
  if (/\.(pbf|bz2|o5m)$/i.test(path)) throw new Error(`It must be OSM XML, ${AS_FILTERED}`);
  if (!/\.json$/i.test(path)) return readMapFile(path);

  if ((await stat(path)).size > MOST_REPLY_BYTES.json) {
    throw new Error(`It is larger than the limit of ${MOST_REPLY_BYTES.json / 1e6} MB`);
  }
  return snapshotOf(await readReply(createReadStream(path)));
}

/** Its newest edit is a safe date for the file. */
export async function readMapFile(path: string, mostObjects = MOST_OBJECTS): Promise<Snapshot> {
  // A file may hold several versions of an object, oldest first.
  const latest = new Map<TableRef, OsmElement>();
  for await (const batch of readOsmXml(createReadStream(path), 'osm')) {
    for (const element of batch) latest.set(refOfElement(element), element);
    if (latest.size > mostObjects) {
      throw new Error(
        `It holds over ${mostObjects} objects. It must hold only tables, ${AS_FILTERED}`,
      );
    }
  }

  const elements = [...latest.values()];
  const place = placeBy((ref) => latest.get(ref));
  const sightings = elements.filter(({ tags }) => hasTable(tags)).map((one) => sight(one, place));
  return snapshotOf({ base: newestEditOf(elements), sightings });
}
