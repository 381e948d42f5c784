import { wholeKeysOf } from '../keys.ts';

const inEnglish = new Intl.DisplayNames('en', { type: 'region' });
const inOtherWays = [
  new Intl.DisplayNames('en', { type: 'region', style: 'short' }),
  ...['de', 'fr', 'es', 'it', 'nl', 'pl', 'ja'].map(
    (language) => new Intl.DisplayNames(language, { type: 'region' }),
  ),
];

const EVERYDAY_NAMES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

export function countryName(code: string): string {
  return inEnglish.of(code) ?? code;
}

export function otherCountryNames(code: string): string[] {
  return [...inOtherWays.map((names) => names.of(code) ?? code), ...(EVERYDAY_NAMES[code] ?? [])];
}

const keysByCode = new Map<string, string[]>();

export function countryKeys(code: string): string[] {
  const keys =
    keysByCode.get(code) ??
    [code, countryName(code), ...otherCountryNames(code)].flatMap(wholeKeysOf);
  keysByCode.set(code, keys);
  return keys;
}
