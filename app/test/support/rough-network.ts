import fc from 'fast-check';
import { editingDevice } from './open-editing.ts';

/** What can befall a request. A write to the database knows only the two crashes. */
export const anyFault = fc.constantFrom(
  'crashBefore',
  'crashAfter',
  'requestLost',
  'replyLost',
  'errorBefore',
  'errorAfter',
  'repeated',
  'late',
  'meddled',
  'meddled',
);

type Device = ReturnType<typeof editingDevice>;

export interface Weather {
  fateOf: (step: string) => string;
  /** Requests that are still on their way, though the app has given up on them. */
  late: (() => Promise<unknown>)[];
  meddle: () => void;
}

/** One run of the app on a device. Once it has crashed, nothing that it began has any effect. */
export function roughRun({ databases, secrets }: Device, { fateOf, late, meddle }: Weather) {
  const never = new Promise<never>(() => {});
  let dead = false;
  let die = () => {};
  const crashed = new Promise<'crashed'>((resolve) => {
    die = () => {
      dead = true;
      resolve('crashed');
    };
  });

  async function mortally<Result>(step: string, effect: (fate: string) => Promise<Result>) {
    if (dead) return never;
    const fate = fateOf(step);
    if (!fate.startsWith('crash')) return effect(fate);
    if (fate === 'crashAfter') await effect('fine');
    die();
    return never;
  }

  async function deliver(fate: string, send: () => Promise<Response>) {
    if (fate === 'meddled') {
      meddle();
      await late.shift()?.();
    }
    if (fate === 'late') late.push(() => send().then((reply) => reply.text()));
    if (['replyLost', 'errorAfter', 'repeated'].includes(fate)) await (await send()).text();
    if (fate.startsWith('error')) return new Response('', { status: 502 });
    if (fate.endsWith('Lost') || fate === 'late') throw new TypeError('Failed to fetch');
    return send();
  }

  const device: Device = {
    ...editingDevice(),
    secrets,
    fetch(url, init) {
      const step = `${init?.method ?? 'GET'} ${url.replace(/.*0\.6\/|\?.*|\d+/g, '')}`;
      return mortally(step, (fate) => deliver(fate, () => fetch(url, { ...init, signal: null })));
    },
    databases: {
      ...databases,
      user: {
        ...databases.user,
        transaction: (statements) =>
          mortally('store', () => databases.user.transaction(statements)),
      },
    },
  };
  return { device, crashed };
}
