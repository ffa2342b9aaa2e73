import type { ReactElement } from 'react';

export function TaskListScreen(): ReactElement | null {
  return null;
}
