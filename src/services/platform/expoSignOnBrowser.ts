import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignOnBrowser } from './SignOnBrowser';

const RETURN_URL = 'demarc://sign-on';
const VERIFIER_BYTES = 32;

export const expoSignOnBrowser: SignOnBrowser = {
  returnUrl: RETURN_URL,

  async createProofKey() {
    const bytes = await getRandomBytesAsync(VERIFIER_BYTES);
    const codeVerifier = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
      encoding: CryptoEncoding.BASE64,
    });
    return { codeVerifier, codeChallenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '') };
  },

  async openAuthorizationUrl(url) {
    // On iOS, an ephemeral session leaves no cookie of the provider for the phone's next user.
    const result = await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : undefined;
  },
};
