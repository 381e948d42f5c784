import { toOsmPrecision } from '@changing-table/core/centre';
import type { Venue } from '@changing-table/core/edits/venues';
import { wrapLon, type Point } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import {
  addNewPlace,
  addToPlace,
  type NewPlaceKind,
  type NewTable,
} from '@changing-table/core/questions/add-table';
import { createStore } from 'zustand/vanilla';
import type { Database, Services, Stop } from '../../services.ts';
import type { Account } from '../account/account.ts';
import type { User } from '../account/vault.ts';
import { createReader, type OsmServices } from '../osm/reader.ts';
import { newId } from '../storage/new-id.ts';
import { targetOf, type Answer, type AnyReply, type Target } from './answer.ts';
import { movedRefsOf, overlayOf } from './lay-over.ts';
import { createLedger, type Answers } from './ledger.ts';
import { createOutbox, type OutboxPause } from './outbox.ts';
import { afterDecision, amended, byId, enqueued, QUEUED } from './queue.ts';
import { takenBack } from './undo.ts';

export interface NewPlace extends Point {
  kind: NewPlaceKind;
  name: string;
  /** The venues that the user was offered and did not choose. */
  declined: Venue[];
}

type Dependencies = OsmServices &
  Pick<Services, 'network' | 'lifecycle' | 'exclusively' | 'otherTabs' | 'randomBytes'>;

const GRACE_MS = 3_000;

const derive = (answers: Answers) => ({
  answers,
  overlay: overlayOf(answers),
  moved: movedRefsOf(answers),
});

type AnswersState = ReturnType<typeof derive> & { pause: OutboxPause | null };

/** The user's answers. An action resolves once it is stored, and rejects if it could not be. */
export async function openAnswers(
  services: Dependencies,
  database: Database,
  account: Account,
  graceMs = GRACE_MS,
) {
  const { network, lifecycle, randomBytes } = services;
  const store = createStore<AnswersState>(() => ({ ...derive([]), pause: null }));
  const stamp = () => ({ id: newId(randomBytes), createdAt: new Date().toISOString() });
  const reader = createReader(services);
  const ledger = createLedger(database, services, (answers) => store.setState(derive(answers)));
  const outbox = createOutbox(services, account, { ledger, reader, stamp, graceMs }, (pause) => {
    if (pause !== store.getState().pause) store.setState({ pause });
  });
  await ledger.read();

  async function change(step: (answers: Answers) => Answers): Promise<void> {
    await ledger.change(step);
    outbox.wake();
  }

  async function submit(
    by: User,
    target: Target,
    reply: AnyReply,
    extras?: Pick<Answer, 'known' | 'draft'>,
  ): Promise<Answer> {
    const answer = {
      ...reply,
      ...stamp(),
      ...extras,
      by,
      target: targetOf(target),
      progress: QUEUED,
    };
    await change((answers) => enqueued(answers, answer));
    return answer;
  }

  function addPlace(by: User, place: NewPlace, table: NewTable): Promise<Answer> {
    const { kind, name, declined } = place;
    const point = {
      osmType: 'node',
      osmId: -Number(newId(randomBytes, 15, '123456789')),
      version: 0,
      lat: toOsmPrecision(place.lat),
      lon: toOsmPrecision(wrapLon(place.lon)),
    } as const;
    return submit(by, { ...point, kind, name: name || null }, addNewPlace(kind, name, table), {
      known: { ...point, editedAt: new Date().toISOString(), tags: {} },
      draft: { ref: refOf(point), declined: declined.map(refOf) },
    });
  }

  function start(): Stop {
    const stops = [
      outbox.start(),
      network.onReconnect(outbox.wake),
      lifecycle.onChange((inFront) => inFront && outbox.wake()),
      account.store.subscribe(({ user }, before) => user !== before.user && outbox.wake()),
      // A failed read is reported and tried again by the outbox.
      ledger.onOtherTab(() => void ledger.read().catch(outbox.wake)),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    store,
    start,
    send: outbox.send,
    venuesAround: reader.venues,
    answer: (by: User, table: Target, reply: AnyReply) => submit(by, table, reply),
    addToVenue: (by: User, venue: Venue, table: NewTable) =>
      submit(by, venue, addToPlace(venue.tags, table), { known: venue }),
    addPlace,
    decide: (id: string, same: Venue | null) => change((all) => afterDecision(all, id, same)),
    /** Undoes or discards an answer, with the later ones that build on it. */
    takeBack: (id: string) => change((all) => takenBack(all, id, stamp)),
    retry: (id: string) =>
      change((all) =>
        byId(all, id)?.progress.state === 'failed' ? amended(all, id, { progress: QUEUED }) : all,
      ),
  };
}
