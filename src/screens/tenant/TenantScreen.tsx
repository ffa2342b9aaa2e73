import type { ReactElement } from 'react';

export function TenantScreen(): ReactElement | null {
  return null;
}
