import { beforeAll, expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { activateLanguage } from '../../src/features/language/i18n.ts';
import { createLocalGeocoder } from '../../src/features/search/local-geocoder.ts';
import { HOME, tableAt } from '../support/open-finding.ts';
import { openSaving } from '../support/open-saving.ts';
import { aCity, aStreet, openTravelling, streetSource } from '../support/open-travelling.ts';
import { tableSource } from '../support/table-source.ts';

let geocoder;

beforeAll(async () => {
  activateLanguage('en');
  const source = streetSource([aStreet('Lindenstraße', HOME), aStreet('Straße 17', HOME)]);
  source.tables.fetch = tableSource([
    tableAt(90_000, { name: 'Café' }),
    tableAt(900, { name: 'Café Eiche' }),
    tableAt(100, { name: 'Café Linde' }),
    tableAt(200, { 'addr:street': 'Münzstraße' }),
  ]).fetch;
  const { tables, cities } = await openTravelling(source);
  await cities.download(aCity('Berlin'));
  const places = await openSaving();
  await places.save({ ...HOME, label: 'Linde' });
  await places.save({ ...HOME, label: 'Our café', tableRef: 'node/100' });
  const location = { store: createStore<any>(() => ({ fix: HOME, picked: null })) };
  geocoder = createLocalGeocoder({ tables, places, cities, location });
});

test.each([
  ['LINDE', ['Linde', 'Lindenstraße, Berlin', 'Café Linde']],
  ['cafe', ['Café Linde', 'Café Eiche', 'Café']],
  ['muenzstr', ['Public toilets, Münzstraße']],
  ['berl', ['Berlin']],
  ['Lindenstr. 8, Berlin', ['Lindenstraße, Berlin']],
  ['8 Lindenstrasse', ['Lindenstraße, Berlin']],
  ['Lindenstraße Berlin', ['Lindenstraße, Berlin']],
  ['Straße 17', ['Straße 17, Berlin']],
  ['%_', []],
  ['Hamburg', []],
])('on the device, "%s" finds %j', async (text, labels) => {
  expect((await geocoder.search(text)).map(({ label }) => label)).toEqual(labels);
});
