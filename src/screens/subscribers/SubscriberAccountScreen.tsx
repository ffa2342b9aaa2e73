import type { ReactElement } from 'react';

export function SubscriberAccountScreen(): ReactElement | null {
  return null;
}
