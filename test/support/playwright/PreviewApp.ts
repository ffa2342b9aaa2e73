import { expect, type Page } from '@playwright/test';
import { API_URL_KEY, CAMERA_PERMISSION_KEY, SCAN_EVENT } from '../../../dev/fakes/previewControls';
import { TEST_PASSWORD, type Row } from '../factories';
import { createFaultScope, type FaultScope } from '../testServer';
import { emulatePhone, LARGE_PHONE } from './phones';

/** Controls the app in the browser preview, and the phone around it. */
export class PreviewApp {
  readonly apiUrl: string;
  readonly setFault: FaultScope['setFault'];
  private readonly previewUrl = String(process.env.TEST_PREVIEW_URL);

  constructor(
    private readonly page: Page,
    serverUrl?: string,
  ) {
    ({ apiUrl: this.apiUrl, setFault: this.setFault } = createFaultScope(serverUrl));
  }

  async open() {
    await emulatePhone(this.page, LARGE_PHONE);
    await this.page.addInitScript(([key, url]) => localStorage.setItem(key, url), [
      API_URL_KEY,
      this.apiUrl,
    ] as const);
    await this.page.goto(this.previewUrl);
  }

  /** Signs in through the form, opening the app first if necessary, and waits until the form is gone. */
  async signIn(user: Row, password = TEST_PASSWORD) {
    if (this.page.url() === 'about:blank') await this.open();
    const emailInput = this.page.getByLabel('Work email');
    await emailInput.fill(String(user.email));
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(emailInput).toBeHidden();
  }

  goOffline() {
    return this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Kills the app and launches it again. Its storage and connectivity stay. */
  async restart() {
    // Chromium treats a page from a route handler as public, and would deny its requests to loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    // A phone has the bundle installed, so it loads with no network.
    await this.page
      .context()
      .route(`${this.previewUrl}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
    await this.page.reload();
  }

  async scanBarcode(payload: string) {
    await this.page.getByTestId('viewfinder').waitFor();
    await this.page.evaluate(([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })), [
      SCAN_EVENT,
      payload,
    ] as const);
  }

  setCameraPermission(permission: 'granted' | 'denied' | 'failed') {
    return this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      CAMERA_PERMISSION_KEY,
      permission,
    ] as const);
  }

  pickDate(date: string) {
    return this.page.getByTestId('date-picker').fill(date);
  }
}
