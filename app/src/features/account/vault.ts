import type { Point } from '@changing-table/core/geo';
import type { TableRef } from '@changing-table/core/osm';
import type { Secrets } from '../../services.ts';
import type { Proof } from './oauth.ts';

export interface User {
  id: number;
  displayName: string;
}

export type Contribution =
  { to: 'room' | 'wheelchair' | 'changed'; ref: TableRef } | { to: 'add'; at: Point };

/** What the user set out to do when they were asked to sign in, or else where they were. */
export type Intent = Contribution | { to: 'mine' } | { to: 'settings' };

/** One secret, so that no tab ever pairs one user's id with another's token. */
export interface Session {
  token: string;
  user: User;
  signedInAt: string;
}

/** A sign-in under way, which has to outlive the page or the app. */
export interface Attempt extends Proof {
  intent: Intent;
  /** Epoch milliseconds. */
  startedAt: number;
  /** An opening of the app has taken the user back to it. */
  offeredAgain?: true;
}

export function createVault(secrets: Secrets) {
  const slot = <Value>(name: string) => ({
    get: async (): Promise<Value | null> => JSON.parse((await secrets.get(name)) ?? 'null'),
    set: (value: Value) => secrets.set(name, JSON.stringify(value)),
    remove: () => secrets.remove(name),
  });
  return { session: slot<Session>('session'), attempt: slot<Attempt>('sign-in') };
}
