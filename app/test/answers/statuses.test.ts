import { expect, test } from 'vitest';
import { consent, node, openEditing, openSignedIn, startOsm } from '../support/open-editing.ts';

const WRITE = /PUT .*node\/1$/;
const MISMATCH = 'Version mismatch: Provided 1, server had: 2 of Node 1';

async function twoQueued() {
  const osm = await startOsm([node(1), node(2)]);
  const app = await openSignedIn(osm);
  await app.answerMens();
  await app.answerMens(osm.tableOf('node/2')!);
  return { osm, app };
}

test.for([
  [400, 'Server is currently in read only mode', 'maintenance'],
  [408, 'Request timed out', 'busy'],
  [409, 'Changeset 7 is currently locked by another process.', 'busy'],
  [500, '', 'busy'],
  [502, '<html>Bad gateway</html>', 'busy'],
  [503, 'Database offline for maintenance', 'maintenance'],
  [511, '<html>Log in</html>', 'offline'],
  [200, '<html>Welcome to the hotel Wi-Fi</html>', 'offline'],
] as const)('%i "%s" keeps the queue, in order, for later', async ([status, body, pause]) => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(WRITE, { status, body });
  await app.send();
  expect([app.states(), app.pause()]).toEqual([['queued', 'queued'], pause]);

  await app.send();
  expect([app.states(), app.pause()]).toEqual([['sent', 'sent'], null]);
  expect(osm.written().map(({ id }) => id)).toEqual([1, 2]);
  expect(osm.changesets.list().filter(osm.changesets.isOpen)).toEqual([]);
});

test.for([
  [404, ''],
  [409, MISMATCH],
  [409, 'The changeset 7 was closed at 2026-01-07 19:03:31 UTC'],
  [412, 'Precondition failed: Way 1 requires the nodes with id in 5'],
  [413, 'Size limit exceeded'],
] as const)('%i "%s" is tried again at once, with a new changeset', async ([status, body]) => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(WRITE, { status, body });
  await app.send();

  expect(app.states()).toEqual(['sent', 'sent']);
  expect(osm.changesets.list().map(({ written }) => written.length)).toEqual([0, 1, 1]);
});

test.for([
  [400, 'Element node/1 has duplicate tags with key name'],
  [409, "The user doesn't own that changeset"],
  [412, 'Precondition failed: Way 1 requires the nodes with id in 5'],
  [413, 'Size limit exceeded'],
] as const)('a lasting %i "%s" fails that answer alone', async ([status, body]) => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(WRITE, { status, body }, Infinity);
  await app.send();

  expect(app.list().map(({ progress }) => progress)).toMatchObject([
    { state: 'failed', error: body },
    { state: 'sent' },
  ]);
});

test.for([404, 410])("a proxy's error page with status %i is no deleted object", async (status) => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(/GET .*node\/1.json/, { status, body: '<html>No such backend</html>' });
  await app.send();
  expect([app.states(), app.pause()]).toEqual([['queued', 'queued'], 'busy']);

  await app.send();
  expect(app.states()).toEqual(['sent', 'sent']);
});

test('a version that keeps running out leaves the answer queued', async () => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(WRITE, { status: 409, body: MISMATCH }, Infinity);
  await app.send();

  expect([app.states(), app.pause()]).toEqual([['queued', 'queued'], 'busy']);
  expect(osm.changesets.list()).toHaveLength(2);
});

test.for([
  [429, 'Rate limit exceeded'],
  [509, 'You have downloaded too much data. Please try again in 890 seconds.'],
] as const)('after %i "%s" nothing is asked for a while', async ([status, body]) => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(WRITE, { status, body });
  await app.send();
  osm.requests.length = 0;
  await app.send();

  expect([app.states(), app.pause()]).toEqual([['queued', 'queued'], 'rateLimited']);
  expect(osm.requests).toEqual([]);
});

test('a 401 clears the token and keeps the queue for the next sign-in', async () => {
  const { osm, app } = await twoQueued();
  osm.accounts.grant('dad').revoked = true;
  await app.send();
  expect(app.device.keychain.size).toBe(0);
  expect(app.account.store.getState()).toMatchObject({ user: null, problem: 'revoked' });
  expect(app.states()).toEqual(['queued', 'queued']);

  await app.account.signIn({ to: 'mine' });
  await app.send();
  expect(app.states()).toEqual(['sent', 'sent']);
});

test.for([
  ['termsUnseen', 'terms'],
  ['blocked', 'blocked'],
  ['suspended', 'forbidden'],
] as const)(
  'a 403 for an account that is %s pauses the queue and keeps the token',
  async ([standing, pause]) => {
    const { osm, app } = await twoQueued();
    osm.accounts.user('dad').standing = standing;
    osm.faults.inject(/changeset\/create/, { status: 403, body: 'Zugriff verweigert' });
    await app.send();
    expect([app.states(), app.pause()]).toEqual([['queued', 'queued'], pause]);

    osm.accounts.user('dad').standing = 'good';
    await app.send();
    expect(app.states()).toEqual(['sent', 'sent']);
  },
);

test('a token that may not edit is cleared, so that the user signs in again', async () => {
  const app = await openEditing(await startOsm());
  app.device.signIn.authorise = (url) => consent(url.replace('+write_api', ''));
  await app.account.signIn({ to: 'mine' });
  await app.answerMens();
  await app.send();

  expect([app.states(), app.user()]).toEqual([['queued'], null]);
});

test('a failed close neither fails its answer nor holds up the next, and is made up for', async () => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(/close/, { status: 500 });
  await app.send();
  expect([app.states(), app.pause()]).toEqual([['sent', 'sent'], null]);
  expect(osm.changesets.list().map(osm.changesets.isOpen)).toEqual([true, false]);

  await app.send();
  expect(osm.changesets.list().map(osm.changesets.isOpen)).toEqual([false, false]);
});

test('a write in doubt is not repeated while its changeset cannot be closed', async () => {
  let now = Date.now();
  const osm = await startOsm([], () => now);
  const app = await openSignedIn(osm);
  osm.faults.inject(/node\/create/, { status: 504 });
  osm.faults.inject(/changeset\/2\/close/, { status: 500 }, Infinity);
  await app.addToilets();
  await app.send();
  await app.send();
  expect([app.states(), osm.changesets.list().length]).toEqual([['sending'], 1]);

  now += 61 * 60_000;
  await app.send();
  expect([app.states(), osm.liveNodes().length]).toEqual([['sent'], 1]);
});

test('a reply past the size limit fails its answer at once', async () => {
  const { osm, app } = await twoQueued();
  osm.faults.inject(/GET .*node\/1.json/, { status: 200, body: Buffer.alloc(24_000_001, ' ') });
  await app.send();

  expect(app.list()[0]!.progress).toEqual({ state: 'failed', error: 'The reply is too large' });
});
