import { insertRow, type Row, type Values } from './rows';

let sequenceNumber = 0;

export function createSubscriber(tenant: Pick<Row, 'id'>, values: Values = {}): Promise<Row> {
  return insertRow('subscribers', {
    tenantId: tenant.id,
    accountNo: String(300_000 + ++sequenceNumber),
    name: 'Dana Okafor',
    phone: '+12025550143',
    address: '418 Alder Street, Unit 2',
    plan: 'Fiber 1 Gig',
    ...values,
  });
}

/** Creates an ONT in stock. */
export function createDevice(tenant: Row, values: Values = {}): Promise<Row> {
  return insertRow('devices', {
    tenantId: tenant.id,
    serial: `HWTC${(0x7b200000 + ++sequenceNumber).toString(16).toUpperCase()}`,
    model: 'HG8245H',
    kind: 'ONT',
    ...values,
  });
}

export function createOrder(subscriber: Row, values: Values = {}): Promise<Row> {
  return insertRow('orders', {
    tenantId: subscriber.tenantId,
    subscriberId: subscriber.id,
    number: `SO-${20_000 + ++sequenceNumber}`,
    type: 'New service',
    ...values,
  });
}
