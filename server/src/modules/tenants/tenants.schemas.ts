import { isSupportedCountry } from 'libphonenumber-js';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.js';

/** Intl also accepts abbreviations such as `CST`, which are ambiguous and which phones may not know. */
function isTimeZoneName(name: string): boolean {
  return (name === 'UTC' || name.includes('/')) && IANAZone.isValidZone(name);
}

export const tenantInputSchema = z.object({
  name: buildTextSchema(200).trim().min(1),
  timezone: z.string().refine(isTimeZoneName, 'Expected an IANA time zone such as America/Chicago'),
  currency: z
    .string()
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'Expected an ISO 4217 code such as USD',
    )
    .optional(),
  phoneRegion: z
    .string()
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'Expected an ISO 3166 country code such as US')
    .optional(),
  messagingEnabled: z.boolean().optional(),
  messagingSenderNumber: z
    .string()
    .regex(/^\+?\d{3,15}$/, 'Expected a number such as +12025550100, or a short code')
    .nullish(),
  technicianFinancialAccessEnabled: z.boolean().optional(),
});
