import { centreOf } from '@changing-table/core/centre';
import { outlinesIn, placeOf } from '@changing-table/core/edits/outline';
import type { OsmElement, TableRef, Tags } from '@changing-table/core/osm';
import { answerRoom } from '@changing-table/core/questions/room';
import { readTable } from '@changing-table/core/tags/read-table';
import { CLIENT_ID } from '@changing-table/dev/client-id';
import { startStandIn } from '@changing-table/dev/osm/stand-in';
import { offset } from '@changing-table/dev/sample/offset';
import { createHash, randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { openAccount } from '../../src/features/account/account.ts';
import { openAnswers } from '../../src/features/answers/answers.ts';
import { answersMigrations } from '../../src/features/answers/ledger.ts';
import { migrate } from '../../src/features/storage/migrate.ts';
import { HOME, tableDevice } from './open-finding.ts';

export const LOCATION = 'changing_table:location';
export const CAFE = { amenity: 'cafe', name: 'Café Linde', changing_table: 'yes' };

export function node(id: number, tags: Tags = CAFE, at = HOME): OsmElement {
  return { type: 'node', id, version: 1, timestamp: '2026-05-01T10:00:00Z', ...at, tags };
}

/** A square way around `HOME`, with its corners. */
export function building(id: number, tags, sideM = 20): OsmElement[] {
  const half = sideM / 2;
  const corners = [
    offset(HOME, -half, -half),
    offset(HOME, half, -half),
    offset(HOME, half, half),
    offset(HOME, -half, half),
  ].map((corner, index) => node(id * 100 + index, {}, corner));
  const nodes = [...corners, corners[0]!].map((corner) => corner.id);
  return [
    ...corners,
    { type: 'way', id, version: 1, timestamp: '2026-05-01T10:00:00Z', nodes, tags },
  ];
}

/** A stand-in OpenStreetMap, by default with one café whose table has no room yet. */
export async function startOsm(elements = [node(1)], now?: () => number) {
  const osm = await startStandIn({ elements, now });
  onTestFinished(osm.stop);
  return {
    ...osm,
    tagsOf: (ref: TableRef) => osm.history.latest(ref)!.tags,
    /** The record that the mirror would make of the object now. */
    tableOf(ref: TableRef) {
      const element = osm.history.latest(ref)!;
      const centre = centreOf(outlinesIn(osm.history.view().all())(element));
      return centre && readTable(placeOf(element, centre));
    },
    /** Every version that the app wrote. */
    written: () => osm.changesets.list().flatMap(({ written }) => written),
    liveNodes: () =>
      osm.history
        .view()
        .all()
        .filter((one) => one.type === 'node' && one.visible),
  };
}
export type Osm = Awaited<ReturnType<typeof startOsm>>;

/** Fills in the provider's page, and gives the address that it redirects to. */
export async function consent(url: string, user = 'dad', decision = 'allow') {
  const body = new URLSearchParams({ user, decision });
  return (await fetch(url, { method: 'POST', body, redirect: 'manual' })).headers.get('location');
}

export function editingDevice() {
  const keychain = new Map<string, string>();
  return {
    ...tableDevice(),
    keychain,
    randomBytes,
    fetch: (url: string, init?: RequestInit) => fetch(url, init),
    secrets: {
      get: async (name: string) => keychain.get(name) ?? null,
      set: async (name: string, value: string) => void keychain.set(name, value),
      remove: async (name: string) => void keychain.delete(name),
    },
    signIn: {
      redirectUri: 'changingtable://oauth',
      challengeFor: async (verifier: string) =>
        createHash('sha256').update(verifier).digest('base64url'),
      authorise: (url: string) => consent(url),
      takeLaunchReply: async (): Promise<string | null> => null,
    },
  };
}

/** One run of the app, or one of its tabs. Nothing is sent before `send` or `start`. */
export async function openEditing(osm: Osm, device = editingDevice()) {
  const services = {
    ...device,
    otherTabs: device.newTab(),
    config: { osmApiUrl: osm.url, osmWebUrl: osm.url, osmClientId: CLIENT_ID },
    network: {
      fetch: (url: string, init?: RequestInit) => device.fetch(url, init),
      onReconnect: device.onReconnect,
      isUnmetered: async () => true,
    },
  };
  await migrate(device.databases.user, { answers: answersMigrations });
  const account = openAccount(services);
  const answers = await openAnswers(services, device.databases.user, account, 0);
  await account.session();
  const user = () => account.store.getState().user!;
  const list = () => answers.store.getState().answers;

  return {
    ...answers,
    device,
    account,
    user,
    list,
    states: () => list().map(({ progress }) => progress.state),
    pause: () => answers.store.getState().pause,
    /** What the map shows of an object, given the mirror's record of it. */
    pin(ref: TableRef, stored = null as ReturnType<Osm['tableOf']>, asOf: string | null = null) {
      const layOver = answers.store.getState().overlay.get(ref);
      return layOver ? layOver(stored, asOf) : stored;
    },
    answerMens: (table = osm.tableOf('node/1')!) =>
      answers.answer(user(), table, answerRoom(table.tags, 'male_toilet')),
    addToilets: (at = HOME, name = '') =>
      answers.addPlace(
        user(),
        { ...at, kind: 'amenity=toilets', name, declined: [] },
        { room: 'unisex_toilet' },
      ),
    start() {
      const stops = [account.start(), answers.start()];
      onTestFinished(() => stops.forEach((stop) => stop()));
    },
  };
}

export async function openSignedIn(osm: Osm, device = editingDevice()) {
  const app = await openEditing(osm, device);
  await app.account.signIn({ to: 'mine' });
  return app;
}

export const noConnection = () => Promise.reject(new TypeError('Failed to fetch'));
export const never = () => new Promise<never>(() => {});
