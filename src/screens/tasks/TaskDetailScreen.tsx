import type { ReactElement } from 'react';

export function TaskDetailScreen(): ReactElement | null {
  return null;
}
