import type { ReactElement } from 'react';

export function OrderSearchScreen(): ReactElement | null {
  return null;
}
