import { refOfElement } from '@changing-table/core/element-refs';
import { refOf, type TableRef } from '@changing-table/core/osm';
import { answerGone } from '@changing-table/core/questions/gone';
import { answerRoom } from '@changing-table/core/questions/room';
import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  LOCATION,
  openEditing,
  openSignedIn,
  startOsm,
  type Osm,
} from '../support/open-editing.ts';
import { anyFault, roughRun } from '../support/rough-network.ts';

const [ROUNDS, ANSWERS_A_ROUND] = [25, 40];

const awkwardText = fc.string({
  unit: fc.constantFrom(
    '"',
    "'",
    '&',
    '&amp;',
    '<',
    ']]>',
    '\n',
    '\r\n',
    '\t',
    ' ',
    '\u2028',
    '👶🏽',
    'ö',
    '駅',
  ),
});

/** Each question, and the only tags that its answer may change. */
const QUESTIONS = {
  room: [(tags) => answerRoom(tags, 'both'), { [LOCATION]: 'female_toilet;male_toilet' }],
  wheelchair: [(tags) => answerWheelchair(tags, 'limited'), { wheelchair: 'limited' }],
  gone: [answerGone, { changing_table: 'no' }],
} as const;

const anyPlan = fc.record({
  shape: fc.constantFrom('node', 'way', 'relation', 'new'),
  question: fc.constantFrom('room', 'wheelchair', 'gone'),
  text: awkwardText,
});
const anyFate = fc.record({ roll: fc.nat(99), fault: anyFault });
const anyRival = fc.constantFrom('phone', 'phone', 'parts', 'parts', 'table', 'delete');

function mapPlace({ history }: Osm, { shape, text }, at): TableRef {
  const tags = { amenity: 'cafe', changing_table: 'yes', note: text, [`key ${text}`]: '' };
  if (shape === 'node') return history.addNode(at, tags);
  const way = history.addWay([at, { ...at, lon: 13.0001 }], shape === 'way' ? tags : {});
  if (shape === 'way') return way;
  return history.addRelation([{ type: 'way', ref: history.latest(way)!.id, role: text }], tags);
}

/** Says whether the edit is one that an answer must give way to. */
function editAsRival({ history }: Osm, ref: TableRef, kind: string): boolean {
  const now = history.latest(ref);
  if (!now?.visible) return false;
  if (kind === 'phone') history.retag(ref, { phone: String(history.edits.length) });
  if (kind === 'table') history.retag(ref, { changing_table: 'limited' });
  if (kind === 'delete') history.remove(ref);
  if (kind === 'parts' && now.type === 'way')
    history.commit([{ ...now, nodes: [...now.nodes, now.nodes[0]!] }]);
  if (kind === 'parts' && now.type === 'relation')
    history.commit([{ ...now, members: [...now.members, now.members[0]!] }]);
  return kind === 'table' || kind === 'delete';
}

const contentOf = ({ lat, lon, nodes, members, tags, visible }: any) => ({
  lat,
  lon,
  nodes,
  members,
  tags,
  visible,
});

test(
  '1,000 answers survive crashes, lost replies, errors and rivals, and each is written once',
  { timeout: 600_000 },
  async () => {
    const struck = new Set<string>();
    const outcomes: string[] = [];

    async function round(plans, fates, rivals) {
      const osm = await startOsm([]);
      const first = await openSignedIn(osm);
      for (const [index, plan] of plans.entries()) {
        const at = { lat: index, lon: 13 };
        const table = plan.shape === 'new' ? null : osm.tableOf(mapPlace(osm, plan, at))!;
        if (table) await first.answer(first.user(), table, QUESTIONS[plan.question][0](table.tags));
        else await first.addToilets(at, `${index} ${plan.text}`);
      }

      let app = first;
      const overtaken = new Set<TableRef>();
      const weather = {
        late: [] as (() => Promise<unknown>)[],
        fateOf(step: string) {
          const { roll, fault } = fates.next().value;
          const isWrite = /^(PUT|DELETE) (?!changeset)/.test(step);
          const fate = roll < (isWrite ? 50 : 12) ? fault : 'fine';
          struck.add(`${fate} ${step}`);
          return fate;
        },
        meddle() {
          const next = app.list().find(({ progress }) => /queued|sending/.test(progress.state));
          // A new point that a rival has edited is rightly never deleted, not even as a twin.
          if (!next || next.kind === 'add') return;
          if (editAsRival(osm, refOf(next.target), rivals.next().value))
            overtaken.add(refOf(next.target));
        },
      };
      const isOver = ({ progress }) => progress.state === 'conflict' || progress.closedAt;
      for (let runs = 0; !app.list().every(isOver); runs++) {
        expect(runs, 'The queue is stuck').toBeLessThan(2000);
        const { device, crashed } = roughRun(first.device, weather);
        app = await openEditing(osm, device);
        await Promise.race([app.send(), crashed]);
      }
      for (const arrive of weather.late) await arrive();

      const answers = app.list().slice(0, plans.length);
      expect(answers.map(({ id }) => id)).toEqual(first.list().map(({ id }) => id));
      for (const [index, { target, progress }] of answers.entries()) {
        const [{ shape, question, text }, ref] = [plans[index], refOf(target)];
        const writes = osm.written().filter((version) => refOfElement(version) === ref);
        outcomes.push(progress.state);

        if (progress.state === 'conflict') {
          expect([overtaken.has(ref), writes]).toEqual([true, []]);
        } else if (shape === 'new') {
          const nodes = osm.liveNodes().filter(({ tags }) => tags.name === `${index} ${text}`);
          expect(nodes.map(refOfElement)).toEqual([ref]);
        } else {
          const before = contentOf(osm.history.versions(ref)[writes[0]!.version - 2]);
          const tags = { ...before.tags, ...QUESTIONS[question][1] };
          expect(writes.map(contentOf)).toEqual([{ ...before, tags }]);
          expect(before.tags.changing_table).toBe('yes');
        }
      }
      const used = osm.changesets.list().filter(({ written }) => written.length > 0);
      expect(used.filter(osm.changesets.isOpen)).toEqual([]);
    }

    const plans = fc.array(anyPlan, { minLength: ANSWERS_A_ROUND, maxLength: ANSWERS_A_ROUND });
    await fc.assert(
      fc.asyncProperty(plans, fc.infiniteStream(anyFate), fc.infiniteStream(anyRival), round),
      { numRuns: ROUNDS, unbiased: true, endOnFailure: true },
    );

    expect(outcomes).toHaveLength(1000);
    expect(new Set(outcomes)).toEqual(new Set(['sent', 'conflict']));
    const steps = [
      'store',
      'GET node/.json',
      'GET map.json',
      'PUT changeset/create',
      'PUT node/create',
      'PUT node/',
      'PUT way/',
      'PUT relation/',
      'PUT changeset//close',
      'GET changeset/.json',
    ];
    const crashes = steps.flatMap((step) => [`crashBefore ${step}`, `crashAfter ${step}`]);
    const hardCases = ['replyLost', 'errorAfter', 'repeated', 'late'].map(
      (fate) => `${fate} PUT node/create`,
    );
    expect([...crashes, ...hardCases].filter((one) => !struck.has(one))).toEqual([]);
  },
);
