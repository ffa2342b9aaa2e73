import type { ReactElement } from 'react';

export function EventListScreen(): ReactElement | null {
  return null;
}
