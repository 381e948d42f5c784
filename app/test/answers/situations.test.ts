import { answerAnotherRoom } from '@changing-table/core/questions/another-room';
import { answerGone } from '@changing-table/core/questions/gone';
import { answerRoom } from '@changing-table/core/questions/room';
import { expect, test } from 'vitest';
import {
  building,
  CAFE,
  consent,
  editingDevice,
  LOCATION,
  never,
  noConnection,
  node,
  openEditing,
  openSignedIn,
  startOsm,
} from '../support/open-editing.ts';

test('an update that timed out but was applied is sent, not a conflict', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  app.device.fetch = async (url, init) => {
    const reply = await fetch(url, init);
    return url.endsWith('node/1') ? new Response('Request timed out', { status: 408 }) : reply;
  };
  await app.answerMens();
  await app.send();

  expect(app.states()).toEqual(['sent']);
  expect(osm.written()).toHaveLength(1);
});

test('a phone number that someone changed meanwhile survives', async () => {
  const osm = await startOsm([node(1, { ...CAFE, phone: '1' })]);
  const app = await openSignedIn(osm);
  await app.answerMens();
  osm.history.retag('node/1', { phone: '2' });
  await app.send();

  expect(app.states()).toEqual(['sent']);
  expect(osm.tagsOf('node/1')).toEqual({ ...CAFE, phone: '2', [LOCATION]: 'male_toilet' });
});

test('answering way 7 leaves node 7 alone, and keeps its nodes and other tags', async () => {
  const osm = await startOsm([node(7), ...building(7, CAFE)]);
  const app = await openSignedIn(osm);
  await app.answerMens(osm.tableOf('way/7')!);
  await app.send();

  expect(osm.written()).toMatchObject([{ type: 'way', id: 7, nodes: [700, 701, 702, 703, 700] }]);
  expect(osm.tagsOf('way/7')).toEqual({ ...CAFE, [LOCATION]: 'male_toilet' });
  expect(osm.tagsOf('node/7')).toEqual(CAFE);
});

test('a pin keeps its new colour while the mirror has the old version', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const old = osm.tableOf('node/1');
  await app.answerMens();
  expect(app.pin('node/1', old)).toMatchObject({ room: 'male', pending: true });
  await app.send();
  expect(app.pin('node/1', old)).toMatchObject({ room: 'male', pending: false });
});

test('a pin takes a still newer version that the mirror brings later', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  await app.answerMens();
  await app.send();
  osm.history.retag('node/1', { [LOCATION]: 'female_toilet' });

  expect(app.pin('node/1', osm.tableOf('node/1'))).toMatchObject({ room: 'female', version: 3 });
});

test("a father adds the men's room to the women's that a mother answered", async () => {
  const osm = await startOsm([node(1, { ...CAFE, [LOCATION]: 'female_toilet' })]);
  const app = await openSignedIn(osm);
  const table = osm.tableOf('node/1')!;
  await app.answer(app.user(), table, answerAnotherRoom(table.tags, 'male_toilet'));
  await app.send();

  expect(osm.tagsOf('node/1')[LOCATION]).toBe('female_toilet;male_toilet');
});

test('undo after sending restores the tags, and the question can be answered again at once', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const old = osm.tableOf('node/1');
  const { id } = await app.answerMens();
  await app.send();

  await app.takeBack(id);
  const grey = app.pin('node/1', old)!;
  expect(grey.room).toBe('unknown');
  await app.answer(app.user(), grey, answerRoom(grey.tags, 'female_toilet'));
  await app.send();

  expect(app.states()).toEqual(['sent', 'sent', 'sent']);
  expect(osm.written().map(({ tags }) => tags)).toEqual([
    { ...CAFE, [LOCATION]: 'male_toilet' },
    CAFE,
    { ...CAFE, [LOCATION]: 'female_toilet' },
  ]);
});

test('"Not here any more", given offline, leaves the café on the map with no stale room', async () => {
  const stale = { [LOCATION]: 'male_toilet', 'changing_table:count': '2' };
  const osm = await startOsm([node(1, { ...CAFE, ...stale })]);
  const app = await openSignedIn(osm);
  const table = osm.tableOf('node/1')!;
  app.device.fetch = noConnection;
  await app.answer(app.user(), table, answerGone(table.tags));
  await app.send();
  expect([app.states(), app.pin('node/1', table)]).toEqual([['queued'], null]);

  app.device.fetch = fetch;
  await app.send();
  expect(osm.liveNodes().map(({ tags }) => tags)).toEqual([{ ...CAFE, changing_table: 'no' }]);
});

test('sign-in and the question resume after the app is killed during sign-in', async () => {
  const osm = await startOsm();
  const device = editingDevice();
  const killed = await openEditing(osm, device);
  const page = await new Promise<string>((opened) => {
    device.signIn.authorise = (url) => Promise.resolve(url).then(opened).then(never);
    void killed.account.signIn({ to: 'room', ref: 'node/1' });
  });

  device.signIn.takeLaunchReply = () => consent(page);
  const app = await openEditing(osm, device);
  app.start();
  await expect
    .poll(app.account.store.getState, { timeout: 30_000 })
    .toMatchObject({ user: { displayName: 'dad' }, resumed: { to: 'room', ref: 'node/1' } });
});

test('queued answers wait for their owner while another account is signed in', async () => {
  const osm = await startOsm([node(1), node(2)]);
  const app = await openSignedIn(osm);
  const signInAs = async (name: string) => {
    await app.account.signOut();
    app.device.signIn.authorise = (url) => consent(url, name);
    await app.account.signIn({ to: 'mine' });
  };
  await app.answerMens();

  await signInAs('mum');
  await app.answerMens(osm.tableOf('node/2')!);
  await app.send();
  expect(app.states()).toEqual(['queued', 'sent']);

  await signInAs('dad');
  await app.send();
  expect(osm.written().map(({ id, user }) => [id, user])).toEqual([
    [2, 'mum'],
    [1, 'dad'],
  ]);
});

test('an answer that is refused for good fails with its reason, and later answers go on', async () => {
  const osm = await startOsm([node(1), node(2), node(3)]);
  const app = await openSignedIn(osm);
  osm.faults.inject(/PUT .*node\/[12]$/, { status: 400, body: 'Cannot parse valid node' }, 2);
  for (const id of [1, 2, 3]) await app.answerMens(osm.tableOf(`node/${id}`)!);
  await app.send();
  const [first, second] = app.list();
  expect(first!.progress).toEqual({ state: 'failed', error: 'Cannot parse valid node' });
  expect(app.states()).toEqual(['failed', 'failed', 'sent']);

  await app.retry(first!.id);
  await app.takeBack(second!.id);
  await app.send();
  expect(app.states()).toEqual(['sent', 'sent']);
  expect(osm.written().map(({ id }) => id)).toEqual([3, 1]);
});
