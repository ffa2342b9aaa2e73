/**
 * Android's composer always gives `unknown`. `unavailable` means that the phone cannot send any text, and `failed`
 * that it could not send this one.
 */
type ComposerResult = 'sent' | 'cancelled' | 'unknown' | 'unavailable' | 'failed';

export interface SmsComposer {
  /** Opens the phone's SMS composer with `body` filled in, and resolves when the user leaves it. */
  composeText(phone: string, body: string): Promise<ComposerResult>;
}
