import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Accounts, OsmUser } from '../sign-in/accounts.ts';
import { Refusal } from './refusal.ts';

const NOT_PERMITTED = 'You have not permitted the application access to this facility';
const FORBIDDEN = {
  blocked: 'Your access to the API has been blocked.',
  termsUnseen: 'Please log-in to the web interface to view the Contributor Terms.',
  suspended: NOT_PERMITTED,
};

function grantOf({ headers }: FastifyRequest, accounts: Accounts) {
  return accounts.grantOf(/^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1]);
}

function userOf(request: FastifyRequest, accounts: Accounts, scope: string): OsmUser {
  const grant = grantOf(request, accounts);
  if (!grant || grant.revoked) throw new Refusal(401, "Couldn't authenticate you");
  if (!grant.scopes.includes(scope)) throw new Refusal(403, NOT_PERMITTED);
  return grant.user;
}

/** The user behind a request, if they may edit. */
export function editorOf(request: FastifyRequest, accounts: Accounts): OsmUser {
  const user = userOf(request, accounts, 'write_api');
  if (user.standing !== 'good') throw new Refusal(403, FORBIDDEN[user.standing]);
  return user;
}

export function serveUsers(api: FastifyInstance, accounts: Accounts): void {
  api.get('/user/details.json', (request) => {
    const { id, name, standing } = userOf(request, accounts, 'read_prefs');
    if (standing === 'blocked') throw new Refusal(403, FORBIDDEN.blocked);
    return {
      user: {
        id,
        display_name: name,
        contributor_terms: { agreed: standing !== 'termsUnseen', pd: false },
        home: { lat: 12.3456, lon: 65.4321, zoom: 3 },
      },
    };
  });

  api.get('/user/blocks/active.json', (request) => {
    const { standing } = userOf(request, accounts, 'read_prefs');
    return { user_blocks: standing === 'blocked' ? [{ id: 1, needs_view: true }] : [] };
  });

  api.get('/permissions.json', (request) => ({
    permissions: grantOf(request, accounts)?.scopes.map((scope) => `allow_${scope}`) ?? [],
  }));
}
