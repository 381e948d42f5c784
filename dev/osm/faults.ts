import type { FastifyInstance, FastifyRequest } from 'fastify';

/** `before`: the request has no effect. `after`: it has, but no reply is sent. */
type Moment = 'before' | 'after' | 'mid-body';

export type Fault =
  /** Answers this in place of handling the request. */
  | { status: number; body?: string | Buffer; headers?: Record<string, string> }
  /** Closes the connection. */
  | { drop: Moment }
  /** Goes silent, and keeps the connection open. */
  | { hang: Moment }
  /** Changes the true body, and sends the result as if nothing were wrong. */
  | { rewrite: (body: Buffer) => string | Buffer };

export type Faults = ReturnType<typeof createFaults>;

export function createFaults() {
  let planned: { pattern: RegExp; fault: Fault; times: number }[] = [];
  const faults = {
    /** How far each service is behind the history. A feed that lags by Infinity has stalled. */
    lagMs: { feed: 0, overpass: 0, api: 0 },
    deletesKeepPosition: true,
    /** Spoils the next requests that match, as in `PUT /api/0.6/node/7`. */
    inject(pattern: RegExp, fault: Fault, times = 1): void {
      planned.push({ pattern, fault, times });
    },
    /** Ends every fault and lag. */
    clear(): void {
      planned = [];
      faults.lagMs = { feed: 0, overpass: 0, api: 0 };
    },
    take(request: string): Fault | undefined {
      const next = planned.find(({ pattern, times }) => times > 0 && pattern.test(request));
      if (next) next.times -= 1;
      return next?.fault;
    },
  };
  return faults;
}

export function applyFaults(app: FastifyInstance, faults: Faults): void {
  const waiting = new WeakMap<FastifyRequest, Exclude<Fault, { status: number }>>();

  // These hooks end a request by never calling `next`.
  app.addHook('preHandler', (request, reply, next) => {
    const fault = faults.take(`${request.method} ${request.url}`);
    if (!fault) return next();
    if ('status' in fault) {
      reply.code(fault.status).headers(fault.headers ?? {});
      reply.send(fault.body);
    } else if (momentOf(fault) !== 'before') {
      waiting.set(request, fault);
      next();
    } else if ('drop' in fault) {
      request.socket.destroy();
    }
  });

  app.addHook('onSend', (request, reply, payload: string | Buffer | undefined, next) => {
    const fault = waiting.get(request);
    if (!fault) return next();
    const body = Buffer.from(payload ?? '');
    if ('rewrite' in fault) return next(null, fault.rewrite(body));
    reply.hijack();
    if (momentOf(fault) === 'mid-body') {
      const headers = { 'access-control-allow-origin': '*', 'content-length': body.length };
      reply.raw.writeHead(reply.statusCode, headers).write(body.subarray(0, body.length / 2));
    }
    if ('drop' in fault) setImmediate(() => request.socket.destroySoon());
  });
}

function momentOf(fault: Fault): Moment | undefined {
  if ('drop' in fault) return fault.drop;
  return 'hang' in fault ? fault.hang : undefined;
}
