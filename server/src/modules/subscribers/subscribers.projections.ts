import { buildProjection } from '../../database/projections.js';
import { subscribers } from '../../database/schema/index.js';

export const SUBSCRIBER_SUMMARY_FIELDS = {
  id: subscribers.id,
  accountNo: subscribers.accountNo,
  name: subscribers.name,
  phone: subscribers.phone,
  address: subscribers.address,
  plan: subscribers.plan,
  status: subscribers.status,
  groupId: subscribers.groupId,
};

export const SUBSCRIBER_SUMMARY_PROJECTION = buildProjection(SUBSCRIBER_SUMMARY_FIELDS);
