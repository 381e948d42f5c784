import { tableSchema, type Table } from '@changing-table/core/table';
import { MAX_PACK_LENGTH, unpack, WireError } from '@changing-table/core/wire/unpack';
import type { Server } from '../server/server.ts';

/** Room for 50,000 tables, ten times the densest area. */
const MAX_AREA_BYTES = 32_000_000;

/** Caches and slow lines account for less than this. */
const CLOCK_TOLERANCE_MS = 15 * 60_000;

const areaSchema = tableSchema.array();

export function fetchArea(server: Server, area: string, signal: AbortSignal): Promise<Table[]> {
  const options = { maxBytes: MAX_AREA_BYTES, signal };
  return server.getJson(`/tables?bbox=${area}`, (json) => areaSchema.parse(json), options);
}

/** Naming a new epoch keeps caches from handing back the world of the old one. */
export async function fetchWorld(server: Server, epoch?: string, signal?: AbortSignal) {
  const path = epoch ? `/world?epoch=${encodeURIComponent(epoch)}` : '/world';
  const world = unpack(await server.getLines(path, { maxBytes: MAX_PACK_LENGTH, signal }));
  if (world.kind !== 'world') throw new WireError('damaged');
  return world;
}

/** The day comes from the server's own time, so it is the same for everybody. */
export async function fetchChanges(server: Server, asOf: string, signal?: AbortSignal) {
  let aheadMs = 0;
  const lines = await server.getLines(`/world/changes/${asOf.slice(0, 10)}`, {
    maxBytes: MAX_PACK_LENGTH,
    signal,
    onHeaders(headers) {
      const sinceSentMs = Date.now() - Date.parse(headers.get('date') ?? '');
      // Some caches keep the first date of a reply, and some renew it.
      aheadMs = sinceSentMs - Math.min(Math.max(0, sinceSentMs), Number(headers.get('age')) * 1000);
    },
  });
  return { ...unpack(lines), clockErrorMs: Math.abs(aheadMs) > CLOCK_TOLERANCE_MS ? aheadMs : 0 };
}
