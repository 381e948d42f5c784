import { gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import type { Faults } from './faults.ts';
import { timestampOf, type History, type Version } from './history.ts';
import { toOsmChange } from './xml.ts';

interface Diff {
  timestamp: string;
  versions: Version[];
}

export type Feed = ReturnType<typeof createFeed>;

const FIRST_SEQUENCE = 6_999_998;
/** Before the history begins, the feed has one empty diff in each such span. */
const QUIET_PAST_MS = 45 * 60_000;

/** The minutely feed, without the wait: whoever asks for the head finds the latest edits in it. */
export function createFeed(history: History, faults: Faults) {
  const began = history.now();
  const diffs: Diff[] = [];
  let published = 0;
  const head = () => FIRST_SEQUENCE + diffs.length - 1;

  return {
    head,
    /** Puts the edits that are due into one new diff, and gives the head. */
    publish(): number {
      const until = history.now() - faults.lagMs.feed;
      const waiting = history.edits.slice(published);
      const versions = waiting.filter(({ timestamp }) => Date.parse(timestamp) <= until);
      const newest = versions.at(-1);
      const quietMs = until - Date.parse(diffs.at(-1)?.timestamp ?? timestampOf(began));
      // Somebody is always editing something, and a silent feed would look like a stalled one.
      if (newest || quietMs >= 60_000) {
        diffs.push({ timestamp: newest?.timestamp ?? timestampOf(until), versions });
      }
      published += versions.length;
      return head();
    },
    /** Publishes a version again. If it is an old one, the feed's time goes backwards. */
    repeat(version: Version): void {
      diffs.push({ timestamp: version.timestamp, versions: [version] });
    },
    diff(sequence: number): Diff | undefined {
      const index = sequence - FIRST_SEQUENCE;
      if (index >= 0) return diffs[index];
      return { timestamp: timestampOf(began + index * QUIET_PAST_MS), versions: [] };
    },
  };
}

/** The file store to which the planet's address redirects. */
export function serveFeed(app: FastifyInstance, feed: Feed, faults: Faults): void {
  app.get<{ Params: { '*': string } }>('/planet/replication/minute/*', ({ params }, reply) => {
    const [, path, ending] =
      /^(\d{3}\/\d{3}\/\d{3})\.(state\.txt|osc\.gz)$/.exec(params['*']) ?? [];
    const sequence =
      params['*'] === 'state.txt' ? feed.publish() : Number(path?.replace(/\//g, ''));
    const diff = Number.isNaN(sequence) ? undefined : feed.diff(sequence);
    if (!diff) return reply.code(404).send('<Error><Code>NoSuchKey</Code></Error>');
    if (ending === 'osc.gz') {
      return reply.send(gzipSync(toOsmChange(diff.versions, faults.deletesKeepPosition)));
    }
    const timestamp = diff.timestamp.replaceAll(':', '\\:');
    return reply.send(`#stand-in\nsequenceNumber=${sequence}\ntimestamp=${timestamp}\n`);
  });
}
