import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { oldTables, SPOT, TABLE } from '../support/a-mirror.ts';
import { aWorld, eventually } from '../support/a-server.ts';

const [MUNICH, BERLIN] = ['48,10,50,12', '52,12,54,14'];

test('every server on a database serves an edit, by box, as a change and in the world', async () => {
  const world = await aWorld(oldTables(3));
  const servers = await Promise.all([world.startLoaded(), world.startLoaded()]);
  const { asOf } = await servers[0].pack('/world');
  const before = await Promise.all(servers.map(({ request }) => request(`/tables?bbox=${MUNICH}`)));

  world.standIn.history.retag('node/1', { 'changing_table:location': 'female_toilet' });
  world.standIn.history.move('node/2', SPOT);
  world.standIn.history.remove('node/3');

  const [retagged, moved] = [
    { osmId: 1, room: 'female' },
    { osmId: 2, ...SPOT },
  ];
  for (const [index, server] of servers.entries()) {
    await eventually(() => server.pack('/world')).toMatchObject({ tables: [retagged, moved] });
    const headers = { 'if-none-match': before[index].headers.get('etag') };
    expect(await server.tables(MUNICH, headers)).toMatchObject([retagged]);
    expect(await server.tables(BERLIN)).toMatchObject([moved]);
    expect(await server.pack(`/world/changes/${asOf.slice(0, 10)}`)).toMatchObject({
      tables: [retagged, moved],
      removed: [{ osmType: 'node', osmId: 3 }],
    });
  }
});

test('tables are served while the database is away, and catch up when it is back', async () => {
  const { database, standIn, startLoaded } = await aWorld(oldTables(3));
  const server = await startLoaded();

  await database.refuseConnections(true);
  await database.cutConnections();
  standIn.history.addNode(SPOT, TABLE);
  await eventually(() => server.json('/health')).toMatchObject({ database: 'unreachable' });

  const { asOf, tables } = await server.pack('/world');
  expect(tables).toHaveLength(3);
  expect(await server.tables(MUNICH)).toHaveLength(3);
  expect((await server.pack(`/world/changes/${asOf.slice(0, 10)}`)).kind).toBe('changes');

  await database.refuseConnections(false);
  await eventually(() => server.json('/health')).toMatchObject({
    database: 'reachable',
    tables: 4,
  });
});

test('a database that stops answering shows in the health check', async () => {
  const { database, startLoaded } = await aWorld(oldTables(3));
  const server = await startLoaded();
  const blocker = new pg.Client(database.url);
  await blocker.connect();
  onTestFinished(() => blocker.end());

  await blocker.query('BEGIN; LOCK TABLE mirror');
  await eventually(() => server.json('/health')).toMatchObject({ database: 'unreachable' });
  expect(await server.tables(MUNICH)).toHaveLength(3);
  await blocker.query('COMMIT');
  await eventually(() => server.json('/health')).toMatchObject({ database: 'reachable' });
});

test('a server starts and serves while OpenStreetMap is down, and shows the stall', async () => {
  const { database, standIn, startLoaded } = await aWorld(oldTables(3));
  const first = await startLoaded();
  expect(await first.json('/health')).toMatchObject({ mirror: 'live' });
  await first.stop();

  standIn.faults.inject(/./, { status: 503 }, Infinity);
  await database.run(`UPDATE mirror SET osm_time = osm_time - interval '1 hour'`);
  const second = await startLoaded();

  expect(await second.tables(MUNICH)).toHaveLength(3);
  const health = await second.json('/health');
  expect(health.mirror).toBe('stalled');
  expect(health.lagSeconds).toBeGreaterThanOrEqual(3600);
});

test('a rebuilt database starts a new epoch, with none of the old tables left over', async () => {
  const { database, standIn, startLoaded } = await aWorld(oldTables(3));
  standIn.faults.lagMs.feed = Infinity;
  const server = await startLoaded();
  const before = await server.pack('/world');

  standIn.history.remove('node/3');
  await database.run(
    'DELETE FROM mirror; DELETE FROM osm_objects; INSERT INTO mirror DEFAULT VALUES',
  );
  await eventually(() => server.tables(MUNICH)).toHaveLength(2);

  const { epoch } = await server.pack(`/world/changes/${before.asOf.slice(0, 10)}`);
  expect(epoch).not.toBe(before.epoch);
  expect(await server.pack(`/world?epoch=${epoch}`)).toMatchObject({ epoch, count: 2 });
  expect((await server.request(`/world?epoch=${before.epoch}`)).status).toBe(503);
});
