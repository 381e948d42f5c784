import { osmTypeSchema, type TableRef } from '@changing-table/core/osm';
import { TABLE_VALUES } from '@changing-table/core/tags/read-table';
import { download } from '../upstream/download.ts';
import type { Mirror } from './mirror.ts';
import { MOST_REPLY_BYTES, readManifest, readReply, type Manifest } from './overpass-replies.ts';
import { selectTables, type Summary } from './rows.ts';
import { isSameSpot, type Sighting } from './sighting.ts';
import { MARGIN_MS, snapshotOf, type Snapshot } from './snapshot.ts';

const FORMATS = { json: 'json', manifest: 'csv(::type,::id,::version,::lat,::lon,::count)' };
const TIMEOUT_SECONDS = 180;
const MOST_IDS = 10_000;
const OLDEST_BASE_MS = 24 * 3_600_000;
const ALL_TABLES = TABLE_VALUES.map((value) => `nwr["changing_table"="${value}"];`).join('');

type Ask = (format: keyof typeof FORMATS, selection: string) => AsyncIterable<Uint8Array>;

/** Takes one query at the first load. Later it takes two, and about a fifteenth of the bytes. */
export async function fetchSnapshot({ pool, settings, signal }: Mirror, url: string) {
  const ask: Ask = (format, selection) =>
    download(url, {
      contact: settings.contact,
      form: {
        data: `[out:${FORMATS[format]}][timeout:${TIMEOUT_SECONDS}];(${selection});out center meta;out count;`,
      },
      maxBytes: MOST_REPLY_BYTES[format],
      silenceMs: (TIMEOUT_SECONDS + 30) * 1000,
      signal,
    });

  const stored = await selectTables(pool);
  const snapshot = stored.length > 0 ? await fetchDifferences(ask, stored) : await fetchAll(ask);
  if (snapshot.base < Date.now() - OLDEST_BASE_MS) {
    throw new Error(`Its data is from ${new Date(snapshot.base).toISOString()}, over a day ago`);
  }
  return snapshot;
}

async function fetchAll(ask: Ask): Promise<Snapshot> {
  return snapshotOf(await readReply(ask('json', ALL_TABLES)));
}

/** The manifest has no date, so it only says what to ask for: the facts come with a dated reply. */
async function fetchDifferences(ask: Ask, stored: Summary[]): Promise<Snapshot> {
  const manifest = await readManifest(ask('manifest', ALL_TABLES));
  const [anyListed] = manifest.keys();
  if (!anyListed) throw new Error('It holds no changing tables');

  const wanted = new Set(manifest.keys());
  for (const row of stored) if (isUpToDate(row, manifest)) wanted.delete(row.ref);
  if (wanted.size >= MOST_IDS) return fetchAll(ask);

  const unlisted = stored.filter(({ ref }) => !manifest.has(ref)).map(({ ref }) => ref);
  const refs = [...wanted.add(anyListed), ...unlisted].slice(0, MOST_IDS);
  const { base, listed, sightings } = snapshotOf(await readReply(ask('json', selectionOf(refs))));
  const odd = sightings.find((seen) => contradicts(seen, manifest, base));
  if (odd) throw new Error(`Its two replies disagree about ${odd.ref}`);

  for (const ref of manifest.keys()) listed.add(ref);
  // One address may be several servers, so only the manifest's own newest edit can date it.
  const completeUntil = [...stored, ...sightings]
    .filter(({ ref, version }) => manifest.get(ref)?.version === version)
    .reduce((newest, { editedAt }) => Math.max(newest, editedAt), 0);
  return { base, listed, completeUntil, sightings };
}

function isUpToDate({ ref, version, position, placedAt }: Summary, manifest: Manifest): boolean {
  const listed = manifest.get(ref);
  if (!listed || listed.version < version) return true;
  return listed.version === version && placedAt !== null && isSameSpot(listed.position, position);
}

function contradicts(seen: Sighting, manifest: Manifest, base: number): boolean {
  const listed = manifest.get(seen.ref);
  if (listed) return seen.version < listed.version;
  return seen.tags !== null && seen.editedAt < base - MARGIN_MS;
}

function selectionOf(refs: TableRef[]): string {
  const statements = osmTypeSchema.options.map((type) => {
    const ids = refs.filter((ref) => ref.startsWith(type)).map((ref) => ref.slice(type.length + 1));
    return ids.length > 0 ? `${type}(id:${ids.join()});` : '';
  });
  return statements.join('');
}
