import type { Point } from '@changing-table/core/geo';
import { keyOf } from '@changing-table/core/search/text';
import type { PoolClient } from 'pg';
import { insertRows } from '../../database/insert-rows.ts';
import { endingKeysOf, wholeKeysOf } from '../keys.ts';
import type { Address } from './address.ts';

/** A table, a street or an address. */
export interface Site extends Point, Address {
  kind: 'table' | 'street' | 'address';
  /** A table's name. */
  name: string | null;
  imported: boolean;
  source: string;
  /** On the scale of places, where 3 is a village of a thousand. */
  weight: number;
}

export const SITE_WEIGHT = 3;
const ENDING_PENALTY = 1.5;
const LONGEST_RANGE = 40;

export function insertSites(client: PoolClient, sites: Site[]): Promise<void> {
  return insertRows(client, 'sites', sites.flatMap(rowsOf));
}

function rowsOf(site: Site) {
  const name = site.name ?? site.street ?? '';
  const weights = new Map([
    ...endingKeysOf(name).map((key) => [key, site.weight - ENDING_PENALTY] as const),
    ...wholeKeysOf(name).map((key) => [key, site.weight] as const),
  ]);
  const numbers = site.kind === 'address' ? numberKeysOf(site.number ?? '') : [''];
  return numbers.flatMap((number_key) =>
    [...weights].map(([key, weight]) => ({ ...site, key, number_key, weight })),
  );
}

/** "8 a; 10-14" is found as 8a, 10, 12 and 14. */
function numberKeysOf(text: string): string[] {
  const plain = text.normalize('NFKC');
  const keys = new Set(plain.match(/\d+( ?\p{L}(?!\p{L}))?/gu)?.map(keyOf));
  for (const [, from, to] of plain.matchAll(/(\d{1,5}) ?[-–] ?(\d{1,5})/g)) {
    const [first, last] = [Number(from), Number(to)];
    if (last - first > LONGEST_RANGE) continue;
    const step = (last - first) % 2 === 0 ? 2 : 1;
    for (let number = first; number < last; number += step) keys.add(String(number));
  }
  return [...keys];
}
