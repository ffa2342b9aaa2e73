import type { ReactElement } from 'react';

export function TicketDetailScreen(): ReactElement | null {
  return null;
}
