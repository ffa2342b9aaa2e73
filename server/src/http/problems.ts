import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

/** The catalogue of error codes, with the HTTP status of each. Codes are stable: clients branch on them. */
const STATUS_BY_CODE = {
  malformed_request: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  sso_code_invalid: 401,
  forbidden: 403,
  task_not_assigned: 403,
  not_found: 404,
  sso_not_configured: 404,
  current_ont_changed: 409,
  device_not_in_stock: 409,
  duplicate_record: 409,
  field_conflict: 409,
  request_cancelled: 409,
  task_cancelled: 409,
  task_completed: 409,
  task_not_started: 409,
  upload_incomplete: 409,
  upload_offset_mismatch: 409,
  body_too_large: 413,
  file_too_large: 413,
  range_not_satisfiable: 416,
  device_not_found: 422,
  device_not_ont: 422,
  device_or_note_required: 422,
  file_damaged: 422,
  file_empty: 422,
  file_type_unsupported: 422,
  idempotency_key_reused: 422,
  invalid_field_value: 422,
  messaging_disabled: 422,
  phone_number_invalid: 422,
  required_field_missing: 422,
  subscriber_cancelled: 422,
  swap_or_note_required: 422,
  text_expired: 422,
  validation_failed: 422,
  video_too_long: 422,
  rate_limited: 429,
  internal_error: 500,
  write_failed: 500,
  sso_provider_unavailable: 502,
  service_unavailable: 503,
  storage_full: 507,
} as const;

type ProblemCode = keyof typeof STATUS_BY_CODE;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ProblemCode[]),
    detail: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional()
      .describe('The invalid inputs. `field` is a dotted path such as `fields.opticalPowerDbm`.'),
    conflicts: z
      .array(z.object({ field: z.string(), serverValue: z.string(), submittedValue: z.string() }))
      .optional()
      .describe('With `field_conflict`: the fields that another user changed.'),
    serial: z.string().optional().describe('With a device error: the serial or identifier concerned.'),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({
    id: 'Problem',
    description:
      'An RFC 9457 problem document. `write_failed` is stored under the idempotency key; `internal_error` is not.',
  });

export type Problem = z.infer<typeof problemSchema>;
type ProblemExtensions = Omit<Problem, 'title' | 'status' | 'code' | 'detail'>;

export function buildProblem(code: ProblemCode, detail: string, extensions: ProblemExtensions = {}): Problem {
  const status = STATUS_BY_CODE[code];
  return { title: STATUS_CODES[status] ?? '', status, code, detail, ...extensions };
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, extensions?: ProblemExtensions) {
    super(detail);
    this.problem = buildProblem(code, detail, extensions);
  }
}

export class NotFoundError extends ProblemError {
  constructor(recordType: string, id: string) {
    super('not_found', `${recordType} ${id} does not exist.`);
  }
}

export class ValidationError extends ProblemError {
  constructor(errors: NonNullable<Problem['errors']>, code: ProblemCode = 'validation_failed') {
    super(code, errors.map(({ field, message }) => `${field}: ${message}`).join('; '), { errors });
  }
}
