import { randomUUID } from 'node:crypto';

export interface OsmUser {
  id: number;
  name: string;
  standing: 'good' | 'termsUnseen' | 'blocked' | 'suspended';
}

export interface Grant {
  token: string;
  user: OsmUser;
  scopes: string[];
  revoked: boolean;
}

export const REGISTERED_SCOPES = ['read_prefs', 'write_api'];

const FIRST_USER_ID = 1001;

export type Accounts = ReturnType<typeof createAccounts>;

/** Any name is an account, and none has a password. */
export function createAccounts() {
  const users = new Map<string, OsmUser>();
  const grants: Grant[] = [];

  function user(name: string): OsmUser {
    const known = users.get(name) ?? { id: FIRST_USER_ID + users.size, name, standing: 'good' };
    users.set(name, known);
    return known;
  }

  /** The same user and scopes get the same token again, as long as it is not revoked. */
  function grant(name: string, scopes = REGISTERED_SCOPES): Grant {
    const live = grants.find(
      (one) => !one.revoked && one.user.name === name && one.scopes.join() === scopes.join(),
    );
    if (live) return live;
    const issued = { token: randomUUID(), user: user(name), scopes, revoked: false };
    grants.push(issued);
    return issued;
  }

  return { user, grant, grantOf: (token = '') => grants.find((one) => one.token === token) };
}
