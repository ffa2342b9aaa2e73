import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from './SmsComposer';

export const expoSmsComposer: SmsComposer = {
  async composeText(phone, body) {
    if (!(await isAvailableAsync())) return 'unavailable';
    // iOS rejects when the send fails, such as without signal, and Android when it has no messages app.
    return sendSMSAsync(phone, body).then(
      ({ result }) => result,
      () => 'failed',
    );
  },
};
