export const PROVIDER_PASSWORD = 'identity provider password';

/**
 * Acts as the browser at the development identity provider: keeps cookies, follows redirects, and submits the
 * login form with `formValues`. Returns the URL outside the provider that it is sent to.
 */
export async function submitProviderLogin(authorizationUrl: string, formValues = {}): Promise<URL> {
  const cookies = new Map();
  async function fetchRedirect(url: string | URL, options: RequestInit = {}): Promise<URL> {
    const headers = { Cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { ...options, headers, redirect: 'manual' });
    for (const header of response.headers.getSetCookie())
      cookies.set(header.split('=')[0], header.split(';')[0]);
    return new URL(response.headers.get('Location') ?? '', url);
  }

  const email = new URL(authorizationUrl).searchParams.get('login_hint') ?? '';
  const loginUrl = await fetchRedirect(authorizationUrl);
  const body = new URLSearchParams({ email, password: PROVIDER_PASSWORD, ...formValues });
  return fetchRedirect(await fetchRedirect(loginUrl, { method: 'POST', body }));
}

/** Requests the server's callback, and returns the URL that reopens the app. */
export async function fetchReturnUrl(callbackUrl: URL): Promise<URL> {
  const response = await fetch(callbackUrl, { redirect: 'manual' });
  return new URL(response.headers.get('Location') ?? '');
}
