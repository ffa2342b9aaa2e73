import type { SmsComposer } from '@/services/platform/SmsComposer';

export const previewSmsComposer: SmsComposer = {};
