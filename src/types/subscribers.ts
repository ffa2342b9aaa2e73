import type { Schemas } from './api';

export type SubscriberSummary = Schemas['SubscriberSummary'];
export type Order = Schemas['Order'];
export type OrderSummary = Schemas['OrderSummary'];

/** The account as the server sends it. It can hold financial fields, so it stays in memory. */
export type Subscriber = Schemas['Subscriber'];

/** The account as the phone stores it. The compiler refuses a `Subscriber` where this type is expected. */
export type StoredAccount = Schemas['SubscriberAccount'] & { balanceCents?: never; lastPaymentAt?: never };
