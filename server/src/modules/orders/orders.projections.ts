import { buildProjection, selectChildren, selectParent } from '../../database/projections.js';
import { orders, subscribers, tasks } from '../../database/schema/index.js';
import { SUBSCRIBER_SUMMARY_PROJECTION } from '../subscribers/subscribers.projections.js';
import { TASK_SUMMARY_PROJECTION } from '../tasks/tasks.projections.js';

const ORDER_SUMMARY_FIELDS = {
  id: orders.id,
  number: orders.number,
  type: orders.type,
  status: orders.status,
  subscriberId: orders.subscriberId,
  subscriber: selectParent(SUBSCRIBER_SUMMARY_PROJECTION, subscribers, orders.subscriberId),
};

export const ORDER_SUMMARY_PROJECTION = buildProjection(ORDER_SUMMARY_FIELDS);

export const ORDER_PROJECTION = buildProjection({
  ...ORDER_SUMMARY_FIELDS,
  history: orders.history,
  tasks: selectChildren(TASK_SUMMARY_PROJECTION, orders, tasks.orderId, { orderBy: [tasks.dueAt, tasks.id] }),
});
