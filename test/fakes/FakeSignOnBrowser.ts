import { createHash, randomBytes } from 'node:crypto';
import { fetchReturnUrl, submitProviderLogin } from '../../server/test/support/sign-on-browser';

/** Logs in at the test server's identity provider. */
export class FakeSignOnBrowser {
  returnUrl = 'demarc://sign-on';
  isClosedByUser = false;
  /** Replaces values of the provider's login form. */
  formValues = {};

  async createProofKey() {
    const codeVerifier = randomBytes(32).toString('hex');
    return { codeVerifier, codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url') };
  }

  async openAuthorizationUrl(url: string) {
    if (this.isClosedByUser) return undefined;
    return (await fetchReturnUrl(await submitProviderLogin(url, this.formValues))).href;
  }
}
