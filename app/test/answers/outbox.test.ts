import { offset } from '@changing-table/dev/sample/offset';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  noConnection,
  node,
  openEditing,
  openSignedIn,
  startOsm,
} from '../support/open-editing.ts';
import { HOME } from '../support/open-finding.ts';

/** Stops the clock, so that only what the test does can wake the outbox. */
function stopTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

function whenAllSent({ store, list }: Awaited<ReturnType<typeof openEditing>>) {
  const isClosed = ({ progress }) => Boolean(progress.closedAt);
  return new Promise<void>((resolve) => store.subscribe(() => list().every(isClosed) && resolve()));
}

test('each changeset has a comment, names the app and is closed', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  await app.answerMens();
  await app.send();

  const [changeset] = osm.changesets.list();
  expect(changeset!.tags).toEqual({
    comment: 'Specify which room a changing table is in',
    created_by: expect.stringMatching(/^Changing Table Map \d+\.\d+\.\d+$/),
    source: 'survey',
  });
  expect(osm.changesets.isOpen(changeset!)).toBe(false);
});

test.for([
  ['on reconnecting', (app) => app.device.reconnect()],
  ['on coming to the front', (app) => app.device.setInFront(true)],
  ['by itself after a while', () => vi.advanceTimersByTime(60_000)],
] as const)('the outbox wakes %s', async ([, wake]) => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  stopTimers();
  app.device.fetch = noConnection;
  app.start();
  await app.answerMens();
  await app.send();
  expect([app.states(), app.pause()]).toEqual([['queued'], 'offline']);

  app.device.fetch = fetch;
  wake(app);
  await whenAllSent(app);
  expect(osm.written()).toHaveLength(1);
});

test('answers from an earlier run are sent on opening, in order', async () => {
  const osm = await startOsm([node(1), node(2), node(3)]);
  const earlier = await openSignedIn(osm);
  for (const id of [2, 3, 1]) await earlier.answerMens(osm.tableOf(`node/${id}`)!);

  const app = await openEditing(osm, earlier.device);
  app.start();
  await whenAllSent(app);
  expect(osm.written().map(({ id }) => id)).toEqual([2, 3, 1]);
});

test("two tabs keep each other's answers, and send them in order and one at a time", async () => {
  const osm = await startOsm([]);
  const one = await openSignedIn(osm);
  const other = await openEditing(osm, one.device);
  one.start();
  other.start();
  const names = ['a', 'b', 'c', 'd', 'e', 'f'];
  await Promise.all(
    names.map((name, index) =>
      (index % 2 ? one : other).addToilets(offset(HOME, index * 500, 0), name),
    ),
  );
  await Promise.all([one.send(), other.send()]);

  expect(osm.written().map(({ tags }) => tags.name)).toEqual(names);
  expect(one.list()).toEqual(other.list());
  const writes = osm.requests.filter(({ method }) => method === 'PUT');
  expect(writes.map(({ url }) => url.replace(/^\/api\/0.6\/|\d+\//g, ''))).toEqual(
    names.flatMap(() => ['changeset/create', 'node/create', 'changeset/close']),
  );
});

test('on a full disk an answer is refused, and nothing is written that was not first recorded', async () => {
  const osm = await startOsm([node(1), node(2)]);
  const app = await openSignedIn(osm);
  await app.answerMens();
  const database = app.device.databases.user;
  const { transaction } = database;
  database.transaction = () => Promise.reject(new Error('database or disk is full'));

  await expect(app.answerMens(osm.tableOf('node/2')!)).rejects.toThrow('disk is full');
  await app.send();
  expect([app.states(), app.pause(), osm.written()]).toEqual([['queued'], 'storage', []]);

  database.transaction = transaction;
  await app.send();
  expect(app.states()).toEqual(['sent']);
});
