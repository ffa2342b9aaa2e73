import type { Settings } from '../../settings.js';

export type SmsGateway = object;

export function createSmsGateway(settings: Settings): SmsGateway | undefined {
  return void settings;
}
