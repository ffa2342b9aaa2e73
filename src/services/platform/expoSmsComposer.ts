import type { SmsComposer } from './SmsComposer';

export const expoSmsComposer: SmsComposer = {};
