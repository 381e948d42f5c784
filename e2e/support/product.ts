import type { OsmElement } from '@changing-table/core/osm';
import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import { startStack, type Stack } from '@changing-table/dev/stack';
import { WEB_APP } from './web-app.ts';

export type Product = Stack;

/** All that a browser talks to: the built web app, the real server, its database and a stand-in. */
export async function startProduct(
  places: OsmElement[],
  settings: Record<string, string | undefined> = {},
): Promise<Product> {
  const database = await createThrowawayDatabase();
  try {
    const stack = await startStack(places, {
      DATABASE_URL: database.url,
      WEB_APP,
      POLL_SECONDS: '0.5',
      LOG_LEVEL: 'silent',
      ...settings,
    });
    return { ...stack, stop: () => stack.stop().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
