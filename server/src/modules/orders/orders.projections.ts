import { buildJsonObject, selectChildren, selectParent } from '../../database/json-values.js';
import { orders, subscribers, tasks } from '../../database/schema/index.js';
import { SUBSCRIBER_SUMMARY_JSON } from '../subscribers/subscribers.projections.js';
import { TASK_SUMMARY_JSON } from '../tasks/tasks.projections.js';

const ORDER_SUMMARY_FIELDS = {
  id: orders.id,
  number: orders.number,
  type: orders.type,
  status: orders.status,
  subscriberId: orders.subscriberId,
  subscriber: selectParent(SUBSCRIBER_SUMMARY_JSON, subscribers, orders.subscriberId),
};

export const ORDER_SUMMARY_JSON = buildJsonObject(ORDER_SUMMARY_FIELDS);

export const ORDER_JSON = buildJsonObject({
  ...ORDER_SUMMARY_FIELDS,
  history: orders.history,
  tasks: selectChildren(TASK_SUMMARY_JSON, orders, tasks.orderId, { orderBy: [tasks.dueAt, tasks.id] }),
});
