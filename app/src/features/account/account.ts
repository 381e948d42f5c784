import { createStore } from 'zustand/vanilla';
import type { Services, Stop } from '../../services.ts';
import type { OsmServices } from '../osm/reader.ts';
import { OsmError } from '../osm/refusal.ts';
import { userOf } from '../osm/user.ts';
import { newId } from '../storage/new-id.ts';
import { createOAuth } from './oauth.ts';
import { createVault, type Attempt, type Intent, type Session, type User } from './vault.ts';

export type SignInProblem =
  | 'denied'
  /** The reply belongs to no sign-in that is under way, or its code has run out. */
  | 'expired'
  | 'offline'
  | 'unknownClient'
  | 'blocked'
  | 'storage'
  /** OpenStreetMap stopped accepting the token. */
  | 'revoked';

export interface AccountState {
  user: User | null;
  signingIn: boolean;
  problem: SignInProblem | null;
  /** A sign-in that an earlier run of the app began, until a screen has taken it up. */
  resumed: Intent | null;
}

/** Long enough to create an account and confirm its email address. */
const RESUME_WITHIN_MS = 60 * 60_000;
const VERIFIER_LENGTH = 64;
const TOPIC = 'account';

export type Account = ReturnType<typeof openAccount>;

export function openAccount(
  services: OsmServices & Pick<Services, 'signIn' | 'secrets' | 'randomBytes' | 'otherTabs'>,
) {
  const { otherTabs, randomBytes } = services;
  const oauth = createOAuth(services);
  const vault = createVault(services.secrets);
  const store = createStore<AccountState>(() => ({
    user: null,
    signingIn: false,
    problem: null,
    resumed: null,
  }));
  const report = (error: unknown) => store.setState({ problem: problemOf(error) });

  /** Always read afresh: another tab may have changed the account. */
  async function session(): Promise<Session | null> {
    const current = await vault.session.get();
    const user = current?.user ?? null;
    if (user?.id !== store.getState().user?.id) store.setState({ user });
    return current;
  }

  async function whileSigningIn(work: () => Promise<void>): Promise<void> {
    store.setState({ signingIn: true, problem: null });
    await work().catch(report);
    store.setState({ signingIn: false });
  }

  async function finish(reply: string, attempt: Attempt | null): Promise<void> {
    const fields = new URL(reply).searchParams;
    if (fields.get('state') !== attempt?.state) return store.setState({ problem: 'expired' });
    const code = fields.get('code');
    try {
      if (!code) return store.setState({ problem: 'denied' });
      const token = await oauth.tokenFor(code, attempt);
      const { id, display_name: displayName } = await userOf(services, token).details();
      const user = { id, displayName };
      await vault.session.set({ token, user, signedInAt: new Date().toISOString() });
      store.setState({ user });
      otherTabs.tell(TOPIC);
    } finally {
      await vault.attempt.remove();
    }
  }

  /** How it went is told by the store. In the browser the page is gone before then. */
  function signIn(intent: Intent): Promise<void> {
    return whileSigningIn(async () => {
      const attempt = {
        intent,
        state: newId(randomBytes),
        verifier: newId(randomBytes, VERIFIER_LENGTH),
        startedAt: Date.now(),
      };
      await vault.attempt.set(attempt);
      const reply = await services.signIn.authorise(await oauth.pageFor(attempt));
      await (reply ? finish(reply, attempt) : vault.attempt.remove());
    });
  }

  async function resume(): Promise<void> {
    const reply = await services.signIn.takeLaunchReply();
    const current = await session();
    const attempt = await vault.attempt.get();
    if (reply && (attempt || !current)) {
      store.setState({ resumed: attempt?.intent ?? { to: 'mine' } });
      await whileSigningIn(() => finish(reply, attempt));
    } else if (attempt && Math.abs(Date.now() - attempt.startedAt) > RESUME_WITHIN_MS) {
      // Its intent tells where the user was, and an iPhone's keychain outlasts even the app.
      await vault.attempt.remove();
    } else if (attempt && !current && !attempt.offeredAgain) {
      // Offered only once, but kept: another tab may still be on the provider's page.
      await vault.attempt.set({ ...attempt, offeredAgain: true });
      store.setState({ resumed: attempt.intent });
    }
  }

  /** The token is not revoked, since all of a user's devices are given the same one. */
  async function signOut(problem: 'revoked' | null = null): Promise<void> {
    await vault.session.remove();
    store.setState({ user: null, problem });
    otherTabs.tell(TOPIC);
  }

  return {
    store,
    session,
    signIn,
    signOut: () => signOut(),
    tookUpResumed: () => store.setState({ resumed: null }),

    /** Clears a token that was refused, unless a newer one has taken its place. */
    async forget(token: string): Promise<void> {
      if ((await session())?.token === token) await signOut('revoked');
    },

    start(): Stop {
      resume().catch(report);
      return otherTabs.listen(TOPIC, () => void session().catch(report));
    },
  };
}

function problemOf(error: unknown): SignInProblem {
  if (!(error instanceof OsmError)) return 'storage';
  if (error.refusal === 'rejected') return 'expired';
  if (error.refusal === 'unauthorised') return 'unknownClient';
  return error.refusal === 'forbidden' ? 'blocked' : 'offline';
}
