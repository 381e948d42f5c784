import { createHash } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { CLIENT_ID } from '../../client-id.ts';
import { startStandIn } from '../../osm/stand-in.ts';

const VERIFIER = 'v'.repeat(43);
const CLIENT = { client_id: CLIENT_ID, redirect_uri: 'http://127.0.0.1:8081/signed-in' };

async function startWithCafe() {
  const osm = await startStandIn({ elements: [] });
  onTestFinished(osm.stop);
  osm.history.addNode({ lat: 1, lon: 2 }, { amenity: 'cafe', phone: '1' });
  const changeset = osm.changesets.open(osm.accounts.user('dad'), {});

  async function update({
    version = 1,
    tags = '',
    token = osm.accounts.grant('dad').token as string,
  }) {
    const reply = await fetch(`${osm.url}/api/0.6/node/1`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/xml' },
      body: `<osm><node id="1" version="${version}" changeset="${changeset}" lat="1" lon="2">${tags}</node></osm>`,
    });
    return `${reply.status} ${await reply.text()}`;
  }

  const post = (path: string, form: Record<string, string>) =>
    fetch(osm.url + path, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });

  function authorise(changes = {}) {
    const query = new URLSearchParams({
      ...CLIENT,
      response_type: 'code',
      scope: 'write_api',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
      ...changes,
    });
    return post(`/oauth2/authorize?${query.toString()}`, { user: 'dad', decision: 'allow' });
  }
  return { ...osm, changeset, update, post, authorise };
}

test('an update erases what it leaves out, and a raw newline becomes a space', async () => {
  const { update, history } = await startWithCafe();
  expect(await update({ tags: '<tag k="note" v="a\nb&#10;c"/>' })).toBe('200 2');
  expect(history.latest('node/1')!.tags).toEqual({ note: 'a b\nc' });
});

test('a write is refused for its token, scope, owner, version, XML or closed changeset', async () => {
  const { update, accounts, changesets, changeset, history } = await startWithCafe();
  expect(await update({ token: 'unknown' })).toMatch(/^401/);
  expect(await update({ token: accounts.grant('dad', ['read_prefs']).token })).toMatch(/^403/);
  expect(await update({ token: accounts.grant('mum').token })).toMatch(/^409 The user doesn't own/);
  expect(await update({ version: 2 })).toMatch(/^409 Version mismatch/);
  expect(await update({ tags: '<tag k="a" v="b & c"/>' })).toMatch(/^400/);
  expect(await update({ tags: '<tag k="a" v=""/><tag k="a" v=""/>' })).toMatch(/^400/);
  expect(await update({ tags: `<tag k="a" v="${'x'.repeat(256)}"/>` })).toMatch(/^400/);
  changesets.find(changeset).closesAt = 0;
  expect(await update({})).toMatch(/^409 The changeset \d+ was closed at/);
  expect(history.versions('node/1')).toHaveLength(1);
});

test('a bad client, redirect or scope shows an error, and never redirects', async () => {
  const { authorise } = await startWithCafe();
  const bad = [
    { client_id: 'x' },
    { redirect_uri: 'http://localhost/signed-in' },
    { scope: 'write_gpx' },
  ];
  for (const changes of bad) expect((await authorise(changes)).status).toBe(400);
});

test('a code needs its verifier, and works once', async () => {
  const { authorise, post } = await startWithCafe();
  const code = new URL((await authorise()).headers.get('location')!).searchParams.get('code')!;
  const exchange = async (code_verifier: string) =>
    (
      await post('/oauth2/token', {
        ...CLIENT,
        grant_type: 'authorization_code',
        code,
        code_verifier,
      })
    ).status;

  expect([
    await exchange('w'.repeat(43)),
    await exchange(VERIFIER),
    await exchange(VERIFIER),
  ]).toEqual([400, 200, 400]);
});
