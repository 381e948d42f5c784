import { expect, onTestFinished, test, vi } from 'vitest';
import {
  consent,
  editingDevice,
  noConnection,
  openEditing,
  openSignedIn,
  startOsm,
} from '../support/open-editing.ts';

const QUESTION = { to: 'wheelchair', ref: 'node/1' } as const;

test('the token is kept in the keychain alone, and goes out only with calls that need it', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  await app.answerMens();
  await app.send();
  const { token } = osm.accounts.grant('dad');

  expect([...app.device.keychain.values()].map((secret) => JSON.parse(secret))).toEqual([
    { token, user: { id: 1001, displayName: 'dad' }, signedInAt: expect.any(String) },
  ]);
  const rows = await app.device.databases.user.query('SELECT * FROM answers');
  expect(JSON.stringify([rows, app.account.store.getState()])).not.toContain(token);
  const carriers = osm.requests.filter((request) => JSON.stringify(request).includes(token));
  expect(carriers.map(({ url }) => url.replace('/api/0.6/', ''))).toEqual([
    'user/details.json',
    'changeset/create',
    'node/1',
    'changeset/2/close',
  ]);
});

test('signing out empties the keychain, in every tab, and keeps the answers', async () => {
  const osm = await startOsm();
  const app = await openSignedIn(osm);
  const otherTab = await openEditing(osm, app.device);
  otherTab.account.start();
  await app.answerMens();
  await app.account.signOut();
  await app.send();

  expect([app.device.keychain.size, app.states()]).toEqual([0, ['queued']]);
  await expect.poll(otherTab.user).toBeNull();
});

test.for([
  ['leaves the page', async () => null, null],
  ['denies access', (url) => consent(url, 'dad', 'deny'), 'denied'],
  [
    'comes back with a reply to another request',
    (url) => consent(url.replace('state=', 'state=x')),
    'expired',
  ],
  [
    'comes back with a code for another challenge',
    (url) => consent(url.replace('challenge=', 'challenge=x')),
    'expired',
  ],
] as const)('a user who %s is not signed in', async ([, authorise, problem]) => {
  const app = await openEditing(await startOsm());
  app.device.signIn.authorise = authorise;
  await app.account.signIn(QUESTION);

  expect(app.account.store.getState()).toMatchObject({ user: null, signingIn: false, problem });
  expect(app.device.keychain.has('session')).toBe(false);
});

test.for([
  ['offline', (_, device) => (device.fetch = noConnection)],
  ['blocked', (osm) => (osm.accounts.user('dad').standing = 'blocked')],
  ['unknownClient', (osm) => osm.faults.inject(/token/, { status: 401 })],
  ['storage', (_, device) => (device.secrets.set = () => Promise.reject(new Error('Locked')))],
] as const)('a sign-in that fails names its cause: %s', async ([problem, spoil]) => {
  const osm = await startOsm();
  const app = await openEditing(osm);
  spoil(osm, app.device);
  await app.account.signIn(QUESTION);

  expect(app.account.store.getState()).toMatchObject({ user: null, problem });
});

async function killedWhileSigningIn(intent) {
  const osm = await startOsm();
  const device = editingDevice();
  const killed = await openEditing(osm, device);
  await new Promise((opened) => {
    device.signIn.authorise = (url) => new Promise(() => opened(url));
    void killed.account.signIn(intent);
  });

  async function reopen() {
    const app = await openEditing(osm, device);
    app.start();
    await new Promise(setImmediate);
    return app.account.store.getState().resumed;
  }
  return { device, reopen };
}

test('a sign-in that was cut off is offered again at the next opening, and only then', async () => {
  const { reopen } = await killedWhileSigningIn(QUESTION);
  expect([await reopen(), await reopen()]).toEqual([QUESTION, null]);
});

test('a sign-in that was given up leaves no position in the keychain', async () => {
  const { device, reopen } = await killedWhileSigningIn({ to: 'add', at: { lat: 52, lon: 13 } });
  await reopen();
  expect(device.keychain.size).toBe(1);

  vi.setSystemTime(Date.now() + 61 * 60_000);
  onTestFinished(() => void vi.useRealTimers());
  expect([await reopen(), device.keychain.size]).toEqual([null, 0]);
});
