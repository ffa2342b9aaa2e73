import { buildProjection, selectChildren } from '../../database/projections.js';
import { devices, subscribers } from '../../database/schema/index.js';

export const DEVICE_FIELDS = {
  id: devices.id,
  serial: devices.serial,
  ponSerial: devices.ponSerial,
  macAddress: devices.macAddress,
  model: devices.model,
  kind: devices.kind,
  state: devices.state,
  subscriberId: devices.subscriberId,
};

export const DEVICE_PROJECTION = buildProjection(DEVICE_FIELDS);

export const DEVICE_MATCH_PROJECTION = buildProjection({
  ...DEVICE_FIELDS,
  accountNo: devices.subscriberAccountNo,
});

export const SUBSCRIBER_DEVICES_PROJECTION = selectChildren(
  DEVICE_PROJECTION,
  subscribers,
  devices.subscriberId,
  {
    orderBy: [devices.serial],
  },
);
