import { z } from 'zod';
import { buildTextSchema } from '../../http/schemas.js';
import { loginRequestSchema } from '../accounts/accounts.schemas.js';

export const startRequestSchema = z.strictObject({
  email: loginRequestSchema.shape.email,
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .describe("The SHA-256 digest of the app's PKCE verifier, in base64url."),
  returnUrl: buildTextSchema(200).describe('Must be `demarc://sign-on`.'),
});
export type StartRequest = z.infer<typeof startRequestSchema>;

export const callbackQuerySchema = z.object({
  state: buildTextSchema(200).min(1),
  code: buildTextSchema(8000).optional(),
  iss: buildTextSchema(2000).optional(),
  error: buildTextSchema(200).optional(),
});
export type CallbackQuery = z.infer<typeof callbackQuerySchema>;

export const exchangeRequestSchema = z.strictObject({
  code: buildTextSchema(200).min(1),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
export type ExchangeRequest = z.infer<typeof exchangeRequestSchema>;

export const providerInputSchema = z.object({
  issuer: z
    .url({ protocol: /^https$/, error: 'Expected an https URL' })
    // Given the address of the discovery document, openid-client would not check the issuer in it.
    .refine((url) => !/[?#@]|\/\.well-known\//.test(url), 'Expected the issuer identifier alone'),
  clientId: buildTextSchema(500).trim().min(1),
  clientSecret: buildTextSchema(2000).min(1),
  domains: z
    .array(z.string().toLowerCase().regex(z.regexes.domain, 'Expected a domain such as example.com'))
    .min(1),
});
export type ProviderInput = z.infer<typeof providerInputSchema>;
