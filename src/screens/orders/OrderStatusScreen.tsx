import type { ReactElement } from 'react';

export function OrderStatusScreen(): ReactElement | null {
  return null;
}
