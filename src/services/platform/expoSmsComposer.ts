import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import type { SmsComposer } from './SmsComposer';

export const expoSmsComposer: SmsComposer = {
  async composeText(phone, body) {
    return (await isAvailableAsync()) ? (await sendSMSAsync(phone, body)).result : 'unavailable';
  },
};
