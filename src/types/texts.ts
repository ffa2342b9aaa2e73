import type { Schemas } from './api';

export type TextMessage = Schemas['TextMessage'];
export type TextRecipient = Pick<Schemas['SubscriberSummary'], 'id' | 'name' | 'phone' | 'status'>;
