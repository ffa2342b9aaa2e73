import type { Schemas } from './api';

export type NetworkEvent = Schemas['NetworkEvent'];
export type EventGroup = Schemas['EventGroup'];
