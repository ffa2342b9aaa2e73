import { z } from 'zod';
import { ValidationError } from '../../http/problems.js';
import { defineProviderRoute, type ProviderScope } from '../../http/provider-route.js';
import type { Route } from '../../http/route.js';
import { idSchema } from '../../http/schemas.js';
import { PROVIDER_BATCH_LIMITS } from '../../limits.js';
import type { ImportScope, UpsertResult } from '../imports/batch-upsert.js';
import { lockTenantImports } from '../imports/imports.repository.js';

const MAX_REPORTED_ERROR_COUNT = 100;

const batchResultSchema = z
  .object({
    results: z
      .array(
        z.object({
          outcome: z.enum(['created', 'updated', 'unchanged', 'skipped']),
          id: idSchema.optional(),
          field: z.string().optional(),
          message: z
            .string()
            .optional()
            .describe('With `skipped`: the field work that the record would undo.'),
        }),
      )
      .describe('One result per record, in the order of the request.'),
  })
  .meta({ id: 'BatchResult' });

const restockQuerySchema = z.object({
  restock: z
    .enum(['true', 'false'])
    .optional()
    .describe('`true` applies states that reverse an installation or a return.'),
});

interface BatchResource<Input> {
  operationId: string;
  summary: string;
  path: string;
  recordSchema: z.ZodType<Input>;
  acceptsRestock?: boolean;
  /** Returns the provider's key in the form in which two keys are equal. */
  getKey(record: Input): string;
  upsertRecords(scope: ImportScope & ProviderScope, records: Input[]): Promise<UpsertResult[]>;
}

function assertBatchSize(records: unknown): unknown {
  const { recordCount } = PROVIDER_BATCH_LIMITS;
  if (!Array.isArray(records) || records.length <= recordCount) return records;
  throw new ValidationError([{ field: 'records', message: `Expected at most ${recordCount} records` }]);
}

function assertDistinctKeys(keys: string[]): void {
  const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) < keyIndex);
  if (index < 0) return;
  throw new ValidationError([
    { field: `records.${index}`, message: `An earlier record also has the key "${keys[index]}"` },
  ]);
}

/** Throws if a record is invalid, which rolls back the whole batch. */
function convertResults(results: UpsertResult[]): z.infer<typeof batchResultSchema> {
  const errors = results.flatMap((result, index) =>
    result.outcome === 'invalid'
      ? [{ field: `records.${index}.${result.field}`, message: result.message }]
      : [],
  );
  if (errors.length > 0) throw new ValidationError(errors.slice(0, MAX_REPORTED_ERROR_COUNT));
  return {
    results: results.map((result) =>
      'row' in result ? { outcome: result.outcome, id: result.row.id } : { ...result, outcome: 'skipped' },
    ),
  };
}

/** Defines an all-or-nothing upsert by the provider's keys. */
export function defineBatchRoute<Input>({
  recordSchema,
  acceptsRestock,
  getKey,
  upsertRecords,
  ...declaration
}: BatchResource<Input>): Route {
  return defineProviderRoute(
    {
      ...declaration,
      method: 'post',
      query: acceptsRestock ? restockQuerySchema : undefined,
      body: z.strictObject({
        // The count is checked first, so that an oversized batch is refused before its records are parsed.
        records: z.preprocess(
          assertBatchSize,
          z.array(recordSchema).min(1).max(PROVIDER_BATCH_LIMITS.recordCount),
        ),
      }),
      bodyLimitBytes: PROVIDER_BATCH_LIMITS.bodyBytes,
      response: batchResultSchema,
    },
    async (scope, { query, body: { records } }) => {
      assertDistinctKeys(records.map(getKey));
      await lockTenantImports(scope.database, scope.tenant.id);
      return convertResults(
        await upsertRecords({ ...scope, allowRestock: query?.restock === 'true' }, records),
      );
    },
  );
}
