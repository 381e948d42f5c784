import { z } from 'zod';
import type { Config } from '../services.ts';

const addressSchema = z.url().regex(/^https?:\/\/[\w.:[\]-]+(\/\S*)?$/i);

// Expo fills in a setting only where its name is spelled out after `process.env.`.

/** The build's settings. A web app has an origin of its own to talk to; a phone app has none. */
export function readConfig(ownOrigin?: string): Config {
  return {
    serverUrl: address('SERVER_URL', process.env.EXPO_PUBLIC_SERVER_URL || ownOrigin),
    osmApiUrl: address(
      'OSM_API_URL',
      process.env.EXPO_PUBLIC_OSM_API_URL || 'https://api.openstreetmap.org',
    ),
    osmWebUrl: address(
      'OSM_WEB_URL',
      process.env.EXPO_PUBLIC_OSM_WEB_URL || 'https://www.openstreetmap.org',
    ),
    osmClientId: process.env.EXPO_PUBLIC_OSM_CLIENT_ID?.trim() || null,
  };
}

/** The web map's tiles: a TileJSON address or a `{z}/{x}/{y}` pattern. A path means our server. */
export function readTilesUrl({ serverUrl }: Config): string {
  const value = process.env.EXPO_PUBLIC_TILES_URL?.trim() || 'https://tiles.openfreemap.org/planet';
  return address('TILES_URL', value.startsWith('/') ? serverUrl + value : value);
}

function address(name: string, value = ''): string {
  const text = value.trim();
  if (!addressSchema.safeParse(text).success) {
    throw new Error(
      `EXPO_PUBLIC_${name} must be an address such as https://example.org, not "${text}".`,
    );
  }
  return text.replace(/\/+$/, '');
}
