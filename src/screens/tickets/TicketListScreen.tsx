import type { ReactElement } from 'react';

export function TicketListScreen(): ReactElement | null {
  return null;
}
