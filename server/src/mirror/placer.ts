import { refOfElement } from '@changing-table/core/element-refs';
import { elementSchema, type TableRef } from '@changing-table/core/osm';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { reasonOf } from '../reason.ts';
import { createBackOff, type BackOff } from '../upstream/back-off.ts';
import { download } from '../upstream/download.ts';
import type { Mirror } from './mirror.ts';
import { placeBy } from './place.ts';
import { selectUnplaced, type Summary } from './rows.ts';
import { sight, type Sighting } from './sighting.ts';
import { applySightings, writeMirror } from './write-mirror.ts';

/** A way with the 2,000 nodes that OpenStreetMap allows takes about 0.4 MB. */
const MOST_OUTLINE_BYTES = 20e6;

const fullSchema = z.object({ elements: z.array(elementSchema) });

/**
 * Asks the editing API where the ways and relations are that came without their nodes. Each rests
 * on its own after a failure, so that none holds up the others. A deleted one waits for its diff.
 */
export function createPlacer(mirror: Mirror): () => Promise<void> {
  const pauses = { firstMs: 4000 * mirror.settings.pollSeconds, longestMs: 3_600_000 };
  const failing = new Map<TableRef, BackOff>();

  return async () => {
    const waiting = await selectUnplaced(mirror.pool);
    if (waiting.length === 0) failing.clear();
    for (const row of waiting) {
      const backOff = failing.get(row.ref) ?? createBackOff(pauses);
      if (backOff.remainingMs() > 0) continue;
      try {
        const sighting = await fetchPlaced(mirror, row);
        await writeMirror(mirror.pool, (client) => applySightings(client, [sighting]));
      } catch (cause) {
        backOff.failed(cause);
        failing.set(row.ref, backOff);
        throw new Error(`${row.ref}: ${reasonOf(cause)}`, { cause });
      }
    }
  };
}

async function fetchPlaced({ settings, signal }: Mirror, row: Summary): Promise<Sighting> {
  const { osmApiUrl, contact } = settings;
  const call = { contact, maxBytes: MOST_OUTLINE_BYTES, silenceMs: 20_000, signal };
  const reply = await json(download(`${osmApiUrl}/api/0.6/${row.ref}/full.json`, call));
  const elements = fullSchema.safeParse(reply).data?.elements ?? [];
  const byRef = new Map(elements.map((one) => [refOfElement(one), one]));
  const place = placeBy((ref) => byRef.get(ref));
  const element = byRef.get(row.ref);
  const sighting = element && sight(element, place);
  if (!sighting || (sighting.tags && sighting.placedAt === null)) {
    throw new Error('The editing API sent an incomplete reply');
  }
  if (sighting.version < row.version) throw new Error('The editing API is behind the feed');
  return sighting;
}
