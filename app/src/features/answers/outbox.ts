import type { Services, Stop } from '../../services.ts';
import type { Account } from '../account/account.ts';
import type { OsmServices } from '../osm/reader.ts';
import { demandedWaitMs, OsmError, type Pause } from '../osm/refusal.ts';
import { createWriter } from '../osm/writer.ts';
import type { Answer } from './answer.ts';
import { amended, byId, isDue } from './queue.ts';
import { createSender, type SenderParts } from './sender.ts';

export type OutboxPause = Pause | 'storage';

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Sends the signed-in user's answers in order, one at a time across all tabs. */
export function createOutbox(
  services: OsmServices & Pick<Services, 'exclusively'>,
  account: Pick<Account, 'session' | 'forget'>,
  parts: SenderParts,
  onPause: (pause: OutboxPause | null) => void,
) {
  const { ledger } = parts;
  let started = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  /** On the monotonic clock. */
  let quietUntil = 0;
  let nextRun: Promise<void> | null = null;

  /** Says whether nothing is left to try later. Rejects with whatever holds up the queue. */
  async function drain(): Promise<boolean> {
    const retried = new Set<string>();
    const leftOpen = new Set<string>();
    for (;;) {
      const answers = await ledger.read();
      const session = await account.session();
      const tokenFor = ({ by }: Answer) => (by.id === session?.user.id ? session.token : null);
      // The changeset of an absent user closes by itself, and it takes no token to see that.
      const answer = answers
        .filter((one) => tokenFor(one) || one.progress.state === 'sent')
        .find((one) => !leftOpen.has(one.id) && isDue(one, answers));
      if (!answer) return leftOpen.size === 0;

      const { id } = answer;
      const token = tokenFor(answer);
      try {
        await createSender(parts, token ? createWriter(services, token) : null)(answer, answers);
        onPause(null);
      } catch (error) {
        if (!(error instanceof OsmError)) throw error;
        const { refusal, message } = error;
        if (token && refusal === 'unauthorised') await account.forget(token);

        const state = byId(await ledger.read(), id)?.progress.state;
        const mayMend = refusal === 'outdated' || refusal === 'unfit';
        // A failed close never fails its answer, and a write in doubt is never given up.
        if (state === 'sent') leftOpen.add(id);
        else if (state === 'sending') throw error;
        else if (mayMend && !retried.has(id)) retried.add(id);
        else if (refusal === 'unfit' || refusal === 'rejected') await fail(id, message);
        else throw error;
      }
    }
  }

  function fail(id: string, error: string) {
    return ledger.change((all) => amended(all, id, { progress: { state: 'failed', error } }));
  }

  async function run(): Promise<void> {
    nextRun = null;
    if (performance.now() < quietUntil) return retryIn(quietUntil - performance.now());
    clearTimeout(timer);
    const finished = await drain().then(
      (all) => {
        onPause(null);
        return all;
      },
      (error: unknown) => {
        if (error instanceof OsmError) quietUntil = performance.now() + demandedWaitMs(error);
        onPause(pauseOf(error));
        return false;
      },
    );
    if (!finished) retryIn(retryMs);
    retryMs = finished ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function retryIn(delayMs: number): void {
    clearTimeout(timer);
    if (started) timer = setTimeout(wake, delayMs);
  }

  /** Resolves when a run that began after this call has ended, well or not. */
  function send(): Promise<void> {
    return (nextRun ??= Promise.resolve().then(() => services.exclusively('outbox', run)));
  }

  function wake(): void {
    if (started) void send();
  }

  function start(): Stop {
    started = true;
    wake();
    return () => {
      started = false;
      clearTimeout(timer);
    };
  }

  return { send, wake, start };
}

function pauseOf(error: unknown): OutboxPause {
  if (!(error instanceof OsmError)) return 'storage';
  const { refusal } = error;
  return refusal === 'outdated' || refusal === 'unfit' || refusal === 'rejected' ? 'busy' : refusal;
}
