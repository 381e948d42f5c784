import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { reasonOf } from '../../reason.ts';
import type { Extract, MapObject } from './extract.ts';
import { WANTED_KEYS } from './gather.ts';

type Parsed =
  | Exclude<MapObject, { type: 'way' }>
  | (Pick<MapObject, 'id' | 'tags'> & { type: 'way'; refs: number[] });

/** The format's own limit. */
const LARGEST_BLOCK_BYTES = 32 * 2 ** 20;
const CHUNK_BYTES = 2 ** 19;

/** On a damaged file the library would buffer it all, or throw where that ends the process. */
class Parser extends OSMTransform {
  #bytesSinceBlock = 0;

  override push(block: unknown) {
    this.#bytesSinceBlock = 0;
    return super.push(block);
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback) {
    try {
      if (this.#bytesSinceBlock > LARGEST_BLOCK_BYTES) throw new Error('a block is over 32 MB');
      this.#bytesSinceBlock += chunk.length;
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(new Error(reasonOf(error)));
    }
  }
}

/** An `.osm.pbf` file. Progress is the share of it that the current reading has covered. */
export function pbfExtract(path: string, onProgress?: (share: number) => void): Extract {
  return { name: basename(path), read: () => readBlocks(path, onProgress) };
}

async function* readBlocks(path: string, onProgress?: (share: number) => void) {
  const file = await open(path);
  try {
    // Any other file's first bytes would be taken for the length of an enormous block.
    const { buffer: start } = await file.read(Buffer.alloc(32), 0, 32, 0);
    if (start.readUInt16BE() !== 0 || !start.includes('OSMHeader')) {
      throw new Error(`${path} is not an .osm.pbf file. "osmium cat" converts other formats.`);
    }
    const { size } = await file.stat();
    const bytes = file.createReadStream({ start: 0, highWaterMark: CHUNK_BYTES });
    for await (const block of parse(bytes, path)) {
      yield block.map((each): MapObject =>
        each.type === 'way' ? { ...each, nodes: each.refs } : each,
      );
      onProgress?.(bytes.bytesRead / size);
    }
  } finally {
    await file.close();
  }
}

async function* parse(bytes: NodeJS.ReadableStream, path: string): AsyncGenerator<Parsed[]> {
  const withTags = { node: WANTED_KEYS, way: WANTED_KEYS, relation: WANTED_KEYS };
  try {
    // A failure anywhere in the pipeline is thrown by its last stream.
    yield* pipeline(bytes, new Parser({ withTags }, { readableHighWaterMark: 1 }), () => {});
  } catch (cause) {
    throw new Error(`${path} is damaged or cut short (${reasonOf(cause)}).`, { cause });
  }
}
