import type { ReactElement } from 'react';

export function NewTicketScreen(): ReactElement | null {
  return null;
}
