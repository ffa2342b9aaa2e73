import type { ReactElement } from 'react';

export function SubscriberSearchScreen(): ReactElement | null {
  return null;
}
