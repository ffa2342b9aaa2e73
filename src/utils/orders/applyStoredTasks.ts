import type { TaskSummary } from '@/types/api';
import type { Order } from '@/types/subscribers';
import { advanceOrder } from './advanceOrder';

const STATUS_RANKS: Record<TaskSummary['status'], number> = { open: 0, in_progress: 1, completed: 2 };

/** Applies the starts and completions that the phone knows of and that this copy of the order predates. */
export function applyStoredTasks(order: Order, storedTasks: TaskSummary[]): Order {
  return order.tasks.reduce((currentOrder, linkedTask) => {
    const storedTask = storedTasks.find(({ id }) => id === linkedTask.id);
    if (!storedTask || STATUS_RANKS[storedTask.status] <= STATUS_RANKS[linkedTask.status])
      return currentOrder;

    const tasks = currentOrder.tasks.map((task) => (task === linkedTask ? storedTask : task));
    const startedAt = linkedTask.startedAt ? null : storedTask.startedAt;
    return { ...(startedAt ? advanceOrder(currentOrder, startedAt) : currentOrder), tasks };
  }, order);
}
