import type { SmsComposer } from '@/services/platform/SmsComposer';

const RESULTS = ['sent', 'cancelled', 'unknown', 'unavailable', 'failed'] as const;

/** Shows the text in a browser prompt, whose answer is the composer's result. */
export const previewSmsComposer: SmsComposer = {
  async composeText(phone, body) {
    const answer = window.prompt(`SMS to ${phone}\n${body}\n\nResult (${RESULTS.join(', ')}):`, 'sent');
    return RESULTS.find((result) => result === answer) ?? 'cancelled';
  },
};
