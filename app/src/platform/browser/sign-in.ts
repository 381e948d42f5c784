import type { SignInBrowser } from '../../services.ts';

const SIGNED_IN_PATH = '/signed-in';

/**
 * The whole page goes to the provider, whose pages cut a popup off from its opener.
 * Call this before the navigator reads the address: it takes the code out of the history.
 */
export function createSignIn(): SignInBrowser {
  const replies = location.pathname === SIGNED_IN_PATH ? [location.href] : [];
  if (replies.length > 0) history.replaceState(null, '', '/');

  return {
    redirectUri: location.origin + SIGNED_IN_PATH,

    async challengeFor(verifier) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier));
      const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
      return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
    },

    authorise: (url) =>
      new Promise((resolve) => {
        // Back from the provider's page can revive this one just as it was left.
        addEventListener('pageshow', () => resolve(null), { once: true });
        location.assign(url);
      }),

    takeLaunchReply: async () => replies.pop() ?? null,
  };
}
