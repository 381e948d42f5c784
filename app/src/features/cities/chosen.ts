import type { Database } from '../../services.ts';
import { MAX_CITIES, type City } from './city.ts';

export interface ChosenCity extends City {
  /** When its last download began, in epoch milliseconds. */
  attemptedAt: number;
}

type Row = Omit<ChosenCity, 'bbox' | 'clipped'> &
  Record<'south' | 'west' | 'north' | 'east' | 'clipped', number>;

export async function readChosen(user: Database): Promise<ChosenCity[]> {
  const rows = await user.query<Row>(
    `SELECT id, name, label, south, west, north, east, clipped, attempted_at AS attemptedAt
     FROM cities ORDER BY rowid`,
  );
  return rows.map(({ south, west, north, east, clipped, ...city }) => ({
    ...city,
    bbox: [south, west, north, east],
    clipped: clipped === 1,
  }));
}

/** Counts in the same statement, since another tab may be adding a city too. */
export function choose(user: Database, city: City, now: number): Promise<void> {
  const { id, name, label, bbox, clipped } = city;
  return user.transaction([
    [
      `INSERT INTO cities SELECT ?, ?, ?, ?, ?, ?, ?, ?, ?
       WHERE (SELECT count(*) FROM cities WHERE id <> ?) < ?
       ON CONFLICT (id) DO UPDATE SET attempted_at = excluded.attempted_at`,
      [id, name, label, ...bbox, Number(clipped), now, id, MAX_CITIES],
    ],
  ]);
}

export function forget(user: Database, id: string): Promise<void> {
  return user.transaction([['DELETE FROM cities WHERE id = ?', [id]]]);
}
