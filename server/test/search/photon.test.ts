import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createPhoton } from '../../src/search/photon.ts';
import { aWorld, eventually } from '../support/a-server.ts';
import { keptLog } from '../support/kept-log.ts';

const feature = (coordinates, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});
const HOUSE = feature([10.74, 59.91], {
  type: 'house',
  street: 'Storgata',
  housenumber: '7',
  postcode: '0155',
  city: 'Oslo',
  country: 'Norge',
  countrycode: 'NO',
});
const OSLO = feature([10.739, 59.913], { type: 'city', name: 'Oslo', country: 'Norge' });
const ZOO = feature([10.8, 59.9], { type: 'other', name: 'Zoo', extent: [10.7, 60, 10.9, 59.8] });

const sending =
  (...features) =>
  (reply) =>
    reply.end(JSON.stringify({ type: 'FeatureCollection', features }));

async function aPhoton(answer) {
  const server = createServer((request, reply) => {
    photon.requests.push(request);
    photon.answer(reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const photon = {
    url: `http://127.0.0.1:${(server.address() as any).port}`,
    requests: [],
    answer,
  };
  return photon;
}

test('Photon adds addresses, learns only the text, and is not missed when it fails', async () => {
  const photon = await aPhoton(sending(HOUSE));
  const server = await (await aWorld([])).start({ PHOTON_URL: photon.url });
  const headers = { 'accept-language': 'pl', 'x-forwarded-for': '192.0.2.1', cookie: 'me=1' };
  const labels = (q) => async () =>
    (await server.json(`/search?q=${q}&lat=1&lon=2`, headers)).map(({ label }) => label);

  await eventually(labels('Oslo Storgata 7')).toEqual([
    'Storgata 7, 0155 Oslo, Norge',
    'Oslo, Norway',
  ]);
  expect(photon.requests[0].url).toBe('/api?q=Oslo+Storgata+7&limit=10&lang=default');
  for (const value of Object.values(headers)) {
    expect(Object.values(photon.requests[0].headers)).not.toContain(value);
  }

  photon.answer = sending(OSLO, ZOO);
  await eventually(labels('Oslo')).toEqual(['Oslo, Norway', 'Zoo']);

  photon.answer = (reply) => reply.destroy();
  expect(await labels('Oslo')()).toEqual(['Oslo, Norway']);
  photon.answer = sending(ZOO);
  await eventually(labels('Oslo')).toEqual(['Oslo, Norway', 'Zoo']);
});

test('an extent becomes a box, and an unusable feature is left out', async () => {
  const photon = await aPhoton(
    sending(feature([0, 91], { name: 'Off' }), ZOO, feature([0, 0], {}), null),
  );
  const ask = createPhoton(photon.url, undefined, keptLog().log);
  await eventually(() => ask('zoo')).toEqual([
    {
      label: 'Zoo',
      name: 'Zoo',
      kind: 'place',
      lat: 59.9,
      lon: 10.8,
      bbox: [59.8, 10.7, 60, 10.9],
    },
  ]);
});

test.each([
  ['refuses', (reply) => reply.writeHead(400).end('{"message":"Homeweg 1"}')],
  ['sends a web page', (reply) => reply.end('Homeweg 1 <html>')],
  ['sends other JSON', (reply) => reply.end('{"features":"Homeweg 1"}')],
  ['sends too much', sending(...Array(5000).fill(HOUSE))],
  ['never answers', () => {}],
])('a Photon that %s finds nothing, and the text stays out of the log', async (_, answer) => {
  const { log, lines } = keptLog();
  expect(await createPhoton((await aPhoton(answer)).url, undefined, log)('Homeweg 1')).toEqual([]);
  expect(lines).toMatchObject([{ msg: 'Searching without Photon' }]);
  expect(JSON.stringify(lines)).not.toContain('Homeweg');
});

test('a Photon that asks for a pause is left alone', async () => {
  const photon = await aPhoton((reply) => reply.writeHead(429, { 'retry-after': '600' }).end());
  const ask = createPhoton(photon.url, undefined, keptLog().log);
  await ask('one');
  await ask('two');
  expect(photon.requests).toHaveLength(1);
});
