import { expoSignOnBrowser } from '@/services/platform/expoSignOnBrowser';
import type { SignOnBrowser } from '@/services/platform/SignOnBrowser';

const POLL_INTERVAL_MS = 250;

/** Reading the location of a window throws while it shows another origin. */
function readSameOriginUrl(popup: Window): string | undefined {
  try {
    return popup.location.href;
  } catch {
    return undefined;
  }
}

/** A browser cannot follow the app's scheme, so a pop-up window returns to dev/public/sign-on.html. */
export const previewSignOnBrowser: SignOnBrowser = {
  createProofKey: expoSignOnBrowser.createProofKey,

  get returnUrl() {
    return `${location.origin}/sign-on.html`;
  },

  async openAuthorizationUrl(url) {
    const popup = window.open(url, '_blank', 'width=420,height=640');
    while (popup && !popup.closed) {
      const currentUrl = readSameOriginUrl(popup);
      if (currentUrl?.startsWith(this.returnUrl)) {
        popup.close();
        return currentUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return undefined;
  },
};
