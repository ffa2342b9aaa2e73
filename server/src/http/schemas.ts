import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ValidationError } from './problems.js';

const MAX_REPORTED_ERROR_COUNT = 20;

/** A UUID in a request, in the lower case that PostgreSQL returns. */
export const idInputSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idInputSchema });

/** A time in UTC, in a request or a cursor. ISO 8601 has a year 0, which PostgreSQL refuses. */
export const instantInputSchema = z.iso.datetime().refine((time) => time >= '0001', 'Expected a year from 1');

/** Response values come from typed columns, so their formats are declared and not checked again. */
export const idSchema = z.string().meta({ format: 'uuid' });
export const instantSchema = z.string().meta({ format: 'date-time' });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(LIMITS.pageSize),
  cursor: z.string().max(500).optional().describe('The `nextCursor` of the previous page.'),
});

/** Builds the schema of user text. PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'Text contains U+0000 or an unpaired surrogate',
    );
}

export function buildPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

function listFieldErrors(issue: z.core.$ZodIssue, inputName: string): { field: string; message: string }[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ field: [...issue.path, key].join('.'), message: 'Unknown property' }));
  }
  return [{ field: issue.path.join('.') || inputName, message: issue.message }];
}

/** Parses `input`, or throws a 422 that names each invalid field. `inputName` labels an error at the root. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ValidationError(
    result.error.issues
      .flatMap((issue) => listFieldErrors(issue, inputName))
      .slice(0, MAX_REPORTED_ERROR_COUNT),
  );
}
