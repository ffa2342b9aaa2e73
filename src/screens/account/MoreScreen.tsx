import type { ReactElement } from 'react';

export function MoreScreen(): ReactElement | null {
  return null;
}
