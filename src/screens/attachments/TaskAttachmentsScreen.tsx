import type { ReactElement } from 'react';

export function TaskAttachmentsScreen(): ReactElement | null {
  return null;
}
