import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../../osm/stand-in.ts';

let osm;
beforeAll(async () => {
  osm = await startStandIn({ elements: [] });
  osm.history.remove(osm.history.addNode({ lat: 1, lon: 2 }));
  osm.history.addWay([1, 1.2].map((lat) => ({ lat, lon: 2 })));
  osm.history.addRelation([{ type: 'way', ref: 1, role: 'outer' }]);
});
afterAll(() => osm.stop());

async function read(path) {
  const reply = await fetch(`${osm.url}/api/0.6/${path}`);
  if (!reply.ok) return reply.status;
  const { elements } = await reply.json();
  return elements
    .map(
      ({ type, id, version, visible = true }) => `${type[0]}${id}v${version}${visible ? '' : '†'}`,
    )
    .join(' ');
}

test.each([
  ['node/2.json', 'n2v1'],
  ['node/1.json', 410],
  ['node/9.json', 404],
  ['node/1/1.json', 'n1v1'],
  ['node/1/history.json', 'n1v1 n1v2†'],
  ['node/2/ways.json', 'w1v1'],
  ['way/1/relations.json', 'r1v1'],
  ['relation/1/full.json', 'n2v1 n3v1 w1v1 r1v1'],
  ['nodes.json?nodes=1,2,1v1', 'n1v1 n1v2† n2v1'],
  ['nodes.json?nodes=2,9', 404],
  ['nodes.json', 400],
  ['map.json?bbox=1.9,0.9,2.1,1.1', 'n2v1 n3v1 w1v1 r1v1'],
  ['map.json?bbox=1.9,1.05,2.1,1.15', ''],
  ['map.json?bbox=0,0,1,1', 400],
])('%s gives %j, as on OpenStreetMap', async (path, expected) => {
  expect(await read(path)).toBe(expected);
});

test('too many ids make too long an address', async () => {
  expect(await read(`nodes.json?nodes=${'2,'.repeat(5000)}2`)).toBe(414);
});

test('Overpass refuses a stock User-Agent', async () => {
  expect((await fetch(osm.env.OVERPASS_URL)).status).toBe(406);
});

test('the feed redirects to a second origin', async () => {
  const reply = await fetch(`${osm.env.REPLICATION_URL}/state.txt`);
  expect(new URL(reply.url).origin).not.toBe(osm.url);
  expect(await reply.text()).toContain('sequenceNumber=');
});
