import { refOfElement } from '@changing-table/core/element-refs';
import type { OsmElement, TableRef } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import { createReadStream } from 'node:fs';
import { readOsmXml } from './osm-xml.ts';
import { newestEditOf, placeBy } from './place.ts';
import { sight } from './sighting.ts';
import { snapshotOf, type Snapshot } from './snapshot.ts';

/** The world's tables and their outlines are about 100,000 objects. */
const MOST_OBJECTS = 3_000_000;

/** Reads the tables of the world from OSM XML. Its newest edit is a safe date for the file. */
export async function readSnapshotFile(path: string): Promise<Snapshot> {
  // A PBF file that is cut between two blocks looks whole, and XML never does.
  if (/\.(pbf|bz2|o5m)$/i.test(path)) {
    throw new Error(
      'It must be OSM XML. Convert it: osmium tags-filter FILE nwr/changing_table -o tables.osm',
    );
  }
  // A file may hold several versions of an object, oldest first.
  const latest = new Map<TableRef, OsmElement>();
  for await (const batch of readOsmXml(createReadStream(path), 'osm')) {
    for (const element of batch) latest.set(refOfElement(element), element);
    if (latest.size > MOST_OBJECTS) {
      throw new Error(`It holds over ${MOST_OBJECTS} objects. Filter it with osmium tags-filter`);
    }
  }

  const elements = [...latest.values()];
  const place = placeBy((ref) => latest.get(ref));
  const tables = elements.filter(({ tags }) => hasTable(tags)).map((one) => sight(one, place));
  return snapshotOf(newestEditOf(elements), tables);
}
