import type { Page } from '@playwright/test';
import { FONT_SCALE_EVENT } from '../../../dev/fakes/previewControls';

export const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** Sets the screen size and the safe area, which the app reads from CSS `env()`. */
export async function emulatePhone(page: Page, { viewport, insets }: typeof LARGE_PHONE) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Sets the phone's text size: 2 is 200%. */
export async function emulateFontScale(page: Page, fontScale: number) {
  const dispatchFontScale = () =>
    page.evaluate(([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })), [
      FONT_SCALE_EVENT,
      fontScale,
    ] as const);
  await dispatchFontScale();
  // The first event scales the text before React has rendered the styles and limits for `fontScale`.
  await dispatchFontScale();
}
