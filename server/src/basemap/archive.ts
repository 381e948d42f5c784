import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Compression, findTile, PMTiles, ResolvedValueCache, TileType, zxyToTileId } from 'pmtiles';
import { z } from 'zod';
import { sourceAt } from './sources.ts';
import type { Tile } from './tile-grid.ts';

/** Of a tile or directory, unpacked. The planet's largest tile takes under 2 MB. */
export const MAX_TILE_BYTES = 16_000_000;

const metadataSchema = z.object({
  attribution: z.string().default('© OpenMapTiles © OpenStreetMap contributors'),
  vector_layers: z.array(z.looseObject({ id: z.string() })).default([]),
});

export type Archive = ReturnType<typeof openArchive>;

/** A PMTiles archive of vector tiles in the OpenMapTiles schema, at a path or an address. */
export function openArchive(location: string) {
  const source = sourceAt(location);
  // The default cache would remember a failed read until the server restarts.
  const cache = new ResolvedValueCache(undefined, undefined, unpack);
  const unpacked = new PMTiles(source, cache, unpack);
  const asStored = new PMTiles(source, cache, async (bytes) => bytes);

  async function describe() {
    // The metadata is never cached, so reading it first notices a replaced archive.
    const metadata = metadataSchema.parse(await unpacked.getMetadata());
    const header = await unpacked.getHeader();
    const hasStreets = metadata.vector_layers.some(({ id }) => id === 'transportation');
    if (header.tileType !== TileType.Mvt || !hasStreets) {
      throw new Error('It does not hold vector tiles in the OpenMapTiles schema.');
    }
    const edition = createHash('sha256').update(JSON.stringify(header)).digest('hex').slice(0, 16);
    return { ...metadata, minzoom: header.minZoom, maxzoom: header.maxZoom, edition };
  }

  async function read({ z, x, y }: Tile): Promise<Buffer | null> {
    const tile = await unpacked.getZxy(z, x, y);
    return tile ? Buffer.from(tile.data) : null;
  }

  /** For a client that can unpack it. */
  async function readAsStored({ z, x, y }: Tile) {
    const tile = await asStored.getZxy(z, x, y);
    const { tileCompression } = await asStored.getHeader();
    return tile ? { bytes: Buffer.from(tile.data), gzipped: isGzip(tileCompression) } : null;
  }

  /** The stored bytes of a tile, from the directory alone; 0 for one that is not there. */
  async function sizeOf({ z, x, y }: Tile): Promise<number> {
    const header = await unpacked.getHeader();
    let [offset, length] = [header.rootDirectoryOffset, header.rootDirectoryLength];
    for (let depth = 0; depth <= 3; depth++) {
      const directory = await cache.getDirectory(source, offset, length, header);
      const entry = findTile(directory, zxyToTileId(z, x, y));
      if (!entry || entry.runLength > 0) return entry?.length ?? 0;
      [offset, length] = [header.leafDirectoryOffset + entry.offset, entry.length];
    }
    throw new Error('Its directories are nested too deeply.');
  }

  return { describe, read, readAsStored, sizeOf };
}

export function unzip(bytes: ArrayBuffer | Buffer): Promise<Buffer> {
  return promisify(gunzip)(bytes, { maxOutputLength: MAX_TILE_BYTES });
}

async function unpack(bytes: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  return isGzip(compression) ? new Uint8Array(await unzip(bytes)).buffer : bytes;
}

function isGzip(compression: Compression): boolean {
  if (compression > Compression.Gzip) throw new Error('It is compressed, but not with gzip.');
  return compression === Compression.Gzip;
}
