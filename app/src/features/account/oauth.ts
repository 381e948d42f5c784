import { z } from 'zod';
import type { SignInBrowser } from '../../services.ts';
import type { OsmServices } from '../osm/reader.ts';
import { asJson, request } from '../osm/request.ts';

/** What ties a reply to the request that this device made. */
export interface Proof {
  state: string;
  verifier: string;
}

const SCOPES = 'read_prefs write_api';

const asToken = asJson(z.object({ access_token: z.string().min(1) }));

/** OAuth 2's authorisation code grant with PKCE, for a client that has no secret. */
export function createOAuth({ config, network, signIn }: OsmServices & { signIn: SignInBrowser }) {
  const form = (fields: Record<string, string>) =>
    new URLSearchParams({
      client_id: config.osmClientId ?? '',
      redirect_uri: signIn.redirectUri,
      ...fields,
    }).toString();

  async function pageFor({ state, verifier }: Proof): Promise<string> {
    const query = form({
      response_type: 'code',
      scope: SCOPES,
      state,
      code_challenge: await signIn.challengeFor(verifier),
      code_challenge_method: 'S256',
    });
    return `${config.osmWebUrl}/oauth2/authorize?${query}`;
  }

  async function tokenFor(code: string, { verifier }: Proof): Promise<string> {
    const reply = await request(network, `${config.osmWebUrl}/oauth2/token`, asToken, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: form({ grant_type: 'authorization_code', code, code_verifier: verifier }),
    });
    return reply.access_token;
  }

  return { pageFor, tokenFor };
}
