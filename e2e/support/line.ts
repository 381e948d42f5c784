import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type Line = Awaited<ReturnType<typeof openLine>>;

/** A port that outlives each test's servers, since a browser is told its addresses at launch. */
export async function openLine() {
  const callers = new Set<Socket>();
  let target: URL | undefined;

  const listener = createServer({ noDelay: true }, (caller) => {
    callers.add(caller);
    caller.on('close', () => callers.delete(caller)).on('error', () => {});
    if (!target) return;
    const server = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    pipeline(caller, server, caller, () => {});
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { port } = listener.address() as AddressInfo;

  /** With null, the line takes connections but nothing answers. */
  function leadTo(url: string | null) {
    target = url ? new URL(url) : undefined;
    for (const caller of callers) caller.destroy();
  }

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    leadTo,
    close() {
      leadTo(null);
      listener.close();
    },
  };
}
