import type { ReactElement } from 'react';

export function OfflineQueueScreen(): ReactElement | null {
  return null;
}
