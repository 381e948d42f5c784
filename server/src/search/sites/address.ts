import type { Tags } from '@changing-table/core/osm';
import { firstText } from '@changing-table/core/tags/words';

export interface Address {
  street: string | null;
  number: string | null;
  city: string | null;
}

export const ADDRESS_KEYS = ['addr:street', 'addr:place', 'addr:housenumber', 'addr:city'];

const LONGEST_TAG = 255;
const NUMBER_FIRST = ['AU', 'CA', 'FR', 'GB', 'IE', 'IN', 'LU', 'NZ', 'SG', 'US', 'ZA'];

export function addressOf(tags: Tags): Address {
  return {
    street: storable(firstText(tags['addr:street'], tags['addr:place'])),
    number: storable(firstText(tags['addr:housenumber'])),
    city: storable(firstText(tags['addr:city'])),
  };
}

/** PostgreSQL refuses a NUL or half a surrogate pair, and one such name would stop every other. */
export function storable(text: string | null): string | null {
  return text?.slice(0, LONGEST_TAG).replace(/[\p{Cc}\p{Cs}]/gu, ' ') ?? null;
}

/** "Marienplatz 8", but "10 Downing Street". */
export function streetLineOf(
  { street, number }: Partial<Address>,
  country?: string | null,
): string | null {
  if (!street || !number) return street ?? null;
  return NUMBER_FIRST.includes(country ?? '') ? `${number} ${street}` : `${street} ${number}`;
}
