import type { z } from 'zod';
import {
  deviceKind,
  devices,
  deviceState,
  orders,
  orderStatus,
  subscribers,
  subscriberStatus,
  tasks,
  taskType,
} from '../../../database/schema/index.js';
import type { ImportScope, UpsertResult } from '../batch-upsert.js';
import { upsertDevices } from '../device-upsert.service.js';
import type { TenantTable } from '../imports.repository.js';
import {
  deviceRecordSchema,
  orderRecordSchema,
  subscriberRecordSchema,
  taskRecordSchema,
} from '../imports.schemas.js';
import { upsertOrders } from '../order-upsert.service.js';
import { normalizeSubscriber, upsertNormalizedSubscribers } from '../subscriber-upsert.service.js';
import { upsertTasks } from '../task-upsert.service.js';
import {
  buildEnumParser,
  parseAddress,
  parseCents,
  parseDeadline,
  parseIdentifier,
  parseInstant,
  parseLine,
  parseMultilineText,
  type CellParser,
} from './cells.js';

export interface CsvColumn {
  parseCell: CellParser;
  /** Other headers that name this column. */
  aliases?: string[];
}

export type CsvRecord = Record<string, unknown>;

export interface CsvFormat {
  table: TenantTable;
  keyField: string;
  schema: z.ZodObject<Record<string, z.ZodType>>;
  columns: Record<string, CsvColumn>;
  /** Runs while the previous rows are being written, where slow work does not leave PostgreSQL idle. */
  normalizeRecord?(record: CsvRecord, tenant: ImportScope['tenant']): CsvRecord;
  /** Takes the output of `schema`, after `normalizeRecord`. */
  upsertRecords(scope: ImportScope, records: CsvRecord[]): Promise<UpsertResult[]>;
}

const ACCOUNT_COLUMN = { parseCell: parseIdentifier, aliases: ['account', 'account number'] };
const ORDER_COLUMN = { parseCell: parseIdentifier, aliases: ['order', 'order no', 'order number'] };
const CANCELLED_SYNONYMS = { canceled: 'cancelled' } as const;
const PROGRESS_SYNONYMS = { ...CANCELLED_SYNONYMS, complete: 'completed' } as const;

export const CSV_FORMATS = {
  subscribers: {
    table: subscribers,
    keyField: 'accountNo',
    schema: subscriberRecordSchema,
    normalizeRecord: normalizeSubscriber,
    upsertRecords: upsertNormalizedSubscribers,
    columns: {
      accountNo: ACCOUNT_COLUMN,
      name: { parseCell: parseLine },
      phone: { parseCell: parseIdentifier, aliases: ['phone number'] },
      email: { parseCell: parseLine, aliases: ['email address'] },
      address: { parseCell: parseAddress, aliases: ['service address'] },
      plan: { parseCell: parseLine },
      status: { parseCell: buildEnumParser(subscriberStatus.enumValues, CANCELLED_SYNONYMS) },
      group: { parseCell: parseLine, aliases: ['group name'] },
      balanceCents: { parseCell: parseCents },
      lastPaymentAt: { parseCell: parseInstant, aliases: ['last payment date'] },
    },
  },
  devices: {
    table: devices,
    keyField: 'serial',
    schema: deviceRecordSchema,
    upsertRecords: upsertDevices,
    columns: {
      serial: { parseCell: parseIdentifier, aliases: ['serial no', 'serial number'] },
      model: { parseCell: parseLine },
      kind: { parseCell: buildEnumParser(deviceKind.enumValues, { ONU: 'ONT', 'set-top box': 'STB' }) },
      state: { parseCell: buildEnumParser(deviceState.enumValues, { 'in stock': 'stock' }) },
      accountNo: ACCOUNT_COLUMN,
      ponSerial: { parseCell: parseIdentifier },
      macAddress: { parseCell: parseIdentifier, aliases: ['mac'] },
    },
  },
  orders: {
    table: orders,
    keyField: 'number',
    schema: orderRecordSchema,
    upsertRecords: upsertOrders,
    columns: {
      number: ORDER_COLUMN,
      accountNo: ACCOUNT_COLUMN,
      type: { parseCell: parseLine },
      status: { parseCell: buildEnumParser(orderStatus.enumValues, PROGRESS_SYNONYMS) },
      statusAt: { parseCell: parseInstant },
    },
  },
  tasks: {
    table: tasks,
    keyField: 'externalId',
    schema: taskRecordSchema,
    upsertRecords: upsertTasks,
    columns: {
      externalId: { parseCell: parseIdentifier },
      type: { parseCell: buildEnumParser(taskType.enumValues, { installation: 'install' }) },
      accountNo: ACCOUNT_COLUMN,
      assigneeEmail: { parseCell: parseLine },
      dueAt: { parseCell: parseDeadline, aliases: ['due', 'due date'] },
      orderNumber: ORDER_COLUMN,
      instructions: { parseCell: parseMultilineText },
      status: {
        parseCell: buildEnumParser(taskRecordSchema.shape.status.unwrap().options, PROGRESS_SYNONYMS),
      },
    },
  },
} satisfies Record<string, CsvFormat>;

export type ImportResource = keyof typeof CSV_FORMATS;
