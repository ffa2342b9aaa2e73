import type { ReactElement } from 'react';

export function QueueToasts(): ReactElement | null {
  return null;
}
