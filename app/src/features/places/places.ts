import type { Point } from '@changing-table/core/geo';
import type { TableRef } from '@changing-table/core/osm';
import { spotResult, type SearchResult } from '@changing-table/core/search/result';
import { createStore } from 'zustand/vanilla';
import type { Database, Services, Statement, Stop } from '../../services.ts';
import type { Migrations } from '../storage/migrate.ts';
import { newId } from '../storage/new-id.ts';
import { fitLabel } from './label.ts';

const TOPIC = 'places';

export const placesMigrations: Migrations = [
  [
    `CREATE TABLE places (
      id TEXT PRIMARY KEY,
      label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      tableRef TEXT UNIQUE,
      createdAt TEXT NOT NULL
    )`,
    'CREATE UNIQUE INDEX places_by_spot ON places (lat, lon) WHERE tableRef IS NULL',
  ],
];

export interface SavedPlace extends Point {
  id: string;
  label: string;
  tableRef: TableRef | null;
  createdAt: string;
}

export type Saveable = Point & { label: string; tableRef?: TableRef };

interface Dependencies extends Pick<Services, 'randomBytes' | 'otherTabs'> {
  database: Database;
}

export type PlacesFeature = Awaited<ReturnType<typeof openPlaces>>;

/** Saved places and tables, the latest first. The store shows only what has been stored. */
export async function openPlaces({ database, randomBytes, otherTabs }: Dependencies) {
  const store = createStore<{ places: SavedPlace[] }>(() => ({ places: [] }));

  async function reload(): Promise<void> {
    const sql = 'SELECT * FROM places ORDER BY createdAt DESC, rowid DESC';
    store.setState({ places: await database.query<SavedPlace>(sql) });
  }

  async function write(...statement: Statement): Promise<void> {
    await database.transaction([statement]);
    otherTabs.tell(TOPIC);
    await reload();
  }

  const put = ({ id, label, lat, lon, tableRef, createdAt }: SavedPlace) =>
    write('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING', [
      id,
      fitLabel(label),
      lat,
      lon,
      tableRef,
      createdAt,
    ]);

  await reload();
  return {
    store,
    start: (): Stop => otherTabs.listen(TOPIC, () => void reload()),

    save: (place: Saveable) =>
      put({
        ...place,
        id: newId(randomBytes),
        tableRef: lastingRefOf(place),
        createdAt: new Date().toISOString(),
      }),
    rename: (id: string, label: string) =>
      write('UPDATE places SET label = ? WHERE id = ?', [fitLabel(label), id]),
    remove: (id: string) => write('DELETE FROM places WHERE id = ?', [id]),
    restore: put,
  };
}

export function findSaved(places: SavedPlace[], place: Saveable): SavedPlace | undefined {
  const ref = lastingRefOf(place);
  return places.find(
    ({ tableRef, lat, lon }) =>
      tableRef === ref && (ref || (lat === place.lat && lon === place.lon)),
  );
}

export function resultOfPlace(place: SavedPlace): SearchResult {
  const { label, tableRef } = place;
  return tableRef
    ? { ...spotResult('table', place, [label]), tableRef }
    : spotResult('place', place, [label]);
}

/** A table that is not on OpenStreetMap yet will get another id, so only its spot is kept. */
function lastingRefOf({ tableRef }: Saveable): TableRef | null {
  return tableRef && !tableRef.includes('-') ? tableRef : null;
}
