import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { appLink } from '../../features/glance/app-link.ts';
import type { SignInBrowser } from '../../services.ts';
import { takeLaunchLink } from './launch-link.ts';

const redirectUri = appLink('oauth');

export const isSignInReply = (url: string) => url.startsWith(redirectUri);

export const signIn: SignInBrowser = {
  redirectUri,

  async challengeFor(verifier) {
    const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  },

  async authorise(url) {
    const result = await openAuthSessionAsync(url, redirectUri);
    // On Android the reply is a link, which can lose the race against "the user came back".
    const link = takeLaunchLink(isSignInReply);
    return result.type === 'success' ? result.url : link;
  },

  takeLaunchReply: async () => takeLaunchLink(isSignInReply),
};
