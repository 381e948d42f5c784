import { addProtocol, AJAXError, type Map as MapLibre } from 'maplibre-gl';
import { z } from 'zod';
import { readBytes } from '../../../features/server/read-body.ts';
import type { Stop } from '../../../services.ts';
import { network } from '../network.ts';

/** Tiles above this zoom may be stood in for by a coarser one; below it they have no streets. */
const COARSEST_STREET_ZOOM = 12;
const SILENCE_MS = 4000;
/** Ten times the tile of a dense city centre. */
const MAX_BYTES = 16_000_000;

const tileJsonSchema = z.object({ tiles: z.tuple([z.string()], z.string()) });

const bodyOf = (reply: Response) => readBytes(reply, MAX_BYTES);

/**
 * Answers the style's `tiles://` addresses. MapLibre by itself asks for a TileJSON only once, so a map
 * opened offline would stay blank, and it cannot tell "not covered" from "nothing there".
 */
export function serveTiles(tilesUrl: string): void {
  let pattern: Promise<string> | undefined;

  addProtocol('tiles', async ({ url }, { signal }) => {
    const [zoom = '', x = '', y = ''] = url.split('/').slice(-3);
    pattern ??= patternOf(tilesUrl).catch((error: unknown) => {
      pattern = undefined;
      throw error;
    });
    const path = (await pattern).replace('{z}', zoom).replace('{x}', x).replace('{y}', y);
    const reply = await network.fetch(new URL(path, tilesUrl).href, { signal });
    if (reply.status === 200) return { data: (await bodyOf(reply)).buffer };

    // On a 404, MapLibre draws a sparse source from the next coarser tile.
    const missing = reply.status === 204 || reply.status === 404;
    throw missing && Number(zoom) > COARSEST_STREET_ZOOM
      ? new AJAXError(404, 'Not Found', url, new Blob())
      : new Error(`No tile: status ${reply.status}`);
  });
}

async function patternOf(tilesUrl: string): Promise<string> {
  if (tilesUrl.includes('{z}')) return tilesUrl;
  const reply = await network.fetch(tilesUrl, { signal: AbortSignal.timeout(15_000) });
  return tileJsonSchema.parse(JSON.parse(new TextDecoder().decode(await bodyOf(reply)))).tiles[0];
}

/** Every source that fits our style uses the OpenMapTiles schema, whose licence asks for this. */
export function creditFor(tilesUrl: string): string {
  const fromOpenFreeMap = new URL(tilesUrl).hostname.endsWith('.openfreemap.org');
  return fromOpenFreeMap ? 'OpenFreeMap © OpenMapTiles' : '© OpenMapTiles';
}

/** Judges each round of requests as a whole, so that a few cached tiles cause no flicker. */
export function watchTiles(map: MapLibre, onChange: (available: boolean) => void): Stop {
  let reported: boolean | undefined;
  let round: 'waiting' | 'arriving' | 'failed' | undefined;
  let silence: number | undefined;

  function report(available: boolean) {
    if (available !== reported) onChange((reported = available));
  }

  map.on('sourcedataloading', ({ sourceId }) => {
    if (sourceId !== 'tiles' || round) return;
    round = 'waiting';
    clearTimeout(silence);
    silence = window.setTimeout(() => round === 'waiting' && report(false), SILENCE_MS);
  });
  map.on('sourcedata', ({ sourceId, tile }) => {
    if (sourceId === 'tiles' && tile && round === 'waiting') round = 'arriving';
  });
  map.on('error', (event) => {
    if (!('sourceId' in event && event.sourceId === 'tiles')) return console.error(event.error);
    round = 'failed';
    report(false);
    // The round ends on a drawn frame, and a failed tile asks for none.
    map.triggerRepaint();
  });
  // Both ask for tiles afresh, and may come before the map is idle.
  for (const event of ['movestart', 'style.load'] as const) {
    map.on(event, () => {
      if (round === 'failed') round = undefined;
    });
  }
  map.on('idle', () => {
    if (round === 'arriving') report(true);
    round = undefined;
    clearTimeout(silence);
  });

  return () => clearTimeout(silence);
}
