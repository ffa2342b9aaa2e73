import type { ReactElement } from 'react';

export function RealtimeListener(): ReactElement | null {
  return null;
}
