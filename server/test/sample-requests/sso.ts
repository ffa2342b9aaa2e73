import {
  buildStartRequest,
  CODE_VERIFIER,
  createSignOnUser,
  obtainCallbackUrl,
  obtainCode,
} from '../support/sign-on.js';

export async function startSingleSignOn({ tenant }) {
  const { email } = await createSignOnUser(tenant);
  return { body: buildStartRequest(email) };
}

export async function finishSingleSignOn({ tenant }) {
  const { email } = await createSignOnUser(tenant);
  return { query: Object.fromEntries((await obtainCallbackUrl(email)).searchParams) };
}

export async function exchangeSignOnCode({ tenant }) {
  const { email } = await createSignOnUser(tenant);
  return { body: { code: await obtainCode(email), codeVerifier: CODE_VERIFIER } };
}
