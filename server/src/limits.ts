/** The input limits. The app receives them with the tenant and checks them offline. */
export const LIMITS = {
  noteLength: 10_000,
  fieldValueLength: 2_000,
  subjectLength: 200,
  searchLength: 100,
  pageSize: 100,
  devicesPerTask: 50,
  /** In Unicode code points. */
  textLength: 480,
  photoBytes: 20 * 1024 * 1024,
  videoBytes: 200 * 1024 * 1024,
  videoSeconds: 180,
  documentBytes: 20 * 1024 * 1024,
} as const;

export const JSON_BODY_LIMIT_BYTES = 1_000_000;
export const PROVIDER_BATCH_LIMITS = { bodyBytes: 10_000_000, recordCount: 1_000 } as const;
