export type SmsComposer = object;
