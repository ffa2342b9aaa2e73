import { createContext, use, type ReactElement } from 'react';
import { TaskStatusPill } from '@/components/tasks/TaskStatusPill';
import type { Task } from '@/types/api';

/** The task of the screen, while the rest of the screen may still show its previous status. */
export const LatestTaskContext = createContext<Task | null>(null);

export function LatestTaskStatusPill(): ReactElement | null {
  const task = use(LatestTaskContext);
  return task && <TaskStatusPill task={task} />;
}
