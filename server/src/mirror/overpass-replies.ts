import { elementSchema, parseRef, refOf, type TableRef } from '@changing-table/core/osm';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { sight, type Sighting } from './sighting.ts';

export type Manifest = Map<TableRef, Pick<Sighting, 'version' | 'position'>>;

/** Today's 26,000 tables take about 17 MB with their tags, and 1.1 MB as a manifest. */
export const MOST_REPLY_BYTES = { json: 256e6, manifest: 32e6 };

const pointSchema = z.object({ lat: z.number(), lon: z.number() });
const centredSchema = z.object({ center: pointSchema.nullable().default(null) });
const countSchema = z.object({ type: z.literal('count'), tags: z.object({ total: z.string() }) });
const replySchema = z.object({
  osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
  elements: z.array(z.unknown()),
  remark: z.string().optional(),
});

/** Overpass cuts a reply short with status 200 and valid JSON, so only its count proves it whole. */
export async function readReply(body: AsyncIterable<Uint8Array>) {
  const { osm3s, elements, remark } = parseReply(await text(body));
  if (remark !== undefined) throw new Error(`The reply is cut short: ${remark.slice(0, 200)}`);
  checkCount(countSchema.safeParse(elements.pop()).data?.tags.total, elements.length);

  const base = Date.parse(osm3s.timestamp_osm_base);
  const sightings = elements.map((raw, index) => {
    const element = elementSchema.safeParse(raw).data;
    const position =
      element?.type === 'node' ? pointSchema.parse(raw) : centredSchema.safeParse(raw).data?.center;
    if (!element || position === undefined || element.id <= 0) {
      throw new Error(`Element ${index + 1} lacks a valid id, version, timestamp or position`);
    }
    return sight(element, () => ({ position, placedAt: base }));
  });
  return { base, sightings };
}

function parseReply(reply: string) {
  refuseWebPage(reply);
  try {
    return replySchema.parse(JSON.parse(reply));
  } catch (cause) {
    const field = cause instanceof z.ZodError && cause.issues[0]?.path.join('.');
    const fault = field ? `has no valid "${field}"` : 'is cut short, or is not JSON from Overpass';
    throw new Error(`The reply ${fault}`, { cause });
  }
}

const HEADER = '@type\t@id\t@version\t@lat\t@lon\t@count';
const ROW = /^(\w+)\t(\d+)\t(\d{1,9})\t(?:(-?\d+(?:\.\d+)?)\t(-?\d+(?:\.\d+)?)|\t)\t$/;
const COUNT_ROW = /^count\t0\t\t\t\t(\d+)$/;

/** CSV carries neither errors nor the time of its data. */
export async function readManifest(body: AsyncIterable<Uint8Array>): Promise<Manifest> {
  const manifest: Manifest = new Map();
  let total: string | undefined;
  const input = Readable.from(body, { objectMode: false });
  try {
    for await (const line of createInterface({ input })) {
      if (line === HEADER || line === '') continue;
      total = COUNT_ROW.exec(line)?.[1];
      if (total === undefined) manifest.set(...parseRow(line));
    }
  } finally {
    input.destroy();
  }
  checkCount(total, manifest.size);
  return manifest;
}

function parseRow(line: string): Parameters<Manifest['set']> {
  const [, type, id, version, lat, lon] = ROW.exec(line) ?? [];
  const key = parseRef(`${type}/${id}`);
  if (!key) {
    refuseWebPage(line);
    throw new Error('The reply is cut short, or is not a list from Overpass');
  }
  const position = lat && lon ? { lat: Number(lat), lon: Number(lon) } : null;
  return [refOf(key), { version: Number(version), position }];
}

function refuseWebPage(reply: string): void {
  if (reply.startsWith('<')) throw new Error('The reply is an error page');
}

function checkCount(total: string | undefined, found: number): void {
  if (total === undefined) throw new Error('The reply is cut short: it does not end in a count');
  if (total !== String(found)) throw new Error(`The reply counts ${total} but holds ${found}`);
}
