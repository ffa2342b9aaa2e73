import type { ReactElement } from 'react';

export function TenantRow(): ReactElement | null {
  return null;
}
