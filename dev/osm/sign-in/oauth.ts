import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { CLIENT_ID } from '../../client-id.ts';
import { REGISTERED_SCOPES, type Accounts } from './accounts.ts';
import { CONSENT_PAGE } from './consent-page.ts';

/** A loopback address may use any port. `localhost` cannot be registered. */
const REGISTERED_REDIRECTS = /^(changingtable:\/\/oauth|http:\/\/127\.0\.0\.1(:\d+)?\/signed-in)$/;
const CODE_LIFE_MS = 600_000;

const askSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(CLIENT_ID),
  redirect_uri: z.string().regex(REGISTERED_REDIRECTS),
  scope: z
    .string()
    .transform((scope) => scope.split(' '))
    .pipe(z.array(z.enum(REGISTERED_SCOPES))),
  state: z.string().default(''),
  // The real service would go on without PKCE, but the app must never try.
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});
const consentSchema = z.object({ user: z.string().min(1), decision: z.literal('allow') });
const exchangeSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  redirect_uri: z.string(),
  client_id: z.string(),
  code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export function serveSignIn(app: FastifyInstance, accounts: Accounts, now: () => number): void {
  const codes = new Map<string, z.infer<typeof askSchema> & { user: string; issuedAt: number }>();

  app.route({
    method: ['GET', 'POST'],
    url: '/oauth2/authorize',
    handler({ method, query, body }, reply) {
      reply.header('cross-origin-opener-policy', 'same-origin');
      const { data: ask, error } = askSchema.safeParse(query);
      if (error) return reply.code(400).send(z.prettifyError(error));
      if (method === 'GET') return reply.type('text/html').send(CONSENT_PAGE);

      const consent = consentSchema.safeParse(body).data;
      const code = randomUUID();
      if (consent) codes.set(code, { ...ask, user: consent.user, issuedAt: now() });
      const outcome = new URLSearchParams([
        consent ? ['code', code] : ['error', 'access_denied'],
        ['state', ask.state],
      ]);
      return reply.redirect(`${ask.redirect_uri}?${outcome.toString()}`);
    },
  });

  app.post('/oauth2/token', ({ headers, body }, reply) => {
    if (!headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
      return reply.code(415).send();
    }
    const form = exchangeSchema.safeParse(body).data;
    if (!form) return reply.code(400).send({ error: 'invalid_request' });
    if (form.client_id !== CLIENT_ID) return reply.code(401).send({ error: 'invalid_client' });

    const ask = codes.get(form.code);
    if (
      ask?.redirect_uri !== form.redirect_uri ||
      ask.code_challenge !== createHash('sha256').update(form.code_verifier).digest('base64url') ||
      now() - ask.issuedAt > CODE_LIFE_MS
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    codes.delete(form.code);
    return reply.send({
      access_token: accounts.grant(ask.user, ask.scope).token,
      token_type: 'Bearer',
      scope: ask.scope.join(' '),
      created_at: Math.floor(now() / 1000),
    });
  });
}
