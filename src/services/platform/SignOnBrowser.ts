/** A PKCE pair: `codeChallenge` is the SHA-256 digest of the random `codeVerifier`, in base64url. */
interface ProofKey {
  codeVerifier: string;
  codeChallenge: string;
}

export interface SignOnBrowser {
  /** The address that brings the user back to the app. */
  returnUrl: string;
  createProofKey(): Promise<ProofKey>;
  /** Resolves with `returnUrl` and its query, or with undefined if the user closes the browser. */
  openAuthorizationUrl(url: string): Promise<string | undefined>;
}
