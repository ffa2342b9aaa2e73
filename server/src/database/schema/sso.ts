import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, tenantRecordColumns } from './columns.js';
import { tenants } from './tenants.js';

export const ssoProviders = pgTable('sso_providers', {
  tenantId: uuid()
    .primaryKey()
    .references(() => tenants.id),
  issuer: text().notNull(),
  clientId: text().notNull(),
  encryptedClientSecret: text().notNull(),
});

/** The email domains, in lower case, that lead to a tenant's provider. */
export const ssoDomains = pgTable('sso_domains', {
  domain: text().primaryKey(),
  tenantId: uuid()
    .notNull()
    .references(() => ssoProviders.tenantId, { onDelete: 'cascade' }),
});

/** A sign-on in progress. It has a `stateHash` until the callback, and a `codeHash` after a successful one. */
export const ssoAttempts = pgTable(
  'sso_attempts',
  {
    ...tenantRecordColumns,
    tenantId: uuid()
      .notNull()
      .references(() => ssoProviders.tenantId, { onDelete: 'cascade' }),
    email: text().notNull(),
    clientAddress: text().notNull(),
    returnUrl: text().notNull(),
    stateHash: text().unique('sso_attempts_state_key'),
    nonce: text().notNull(),
    /** The PKCE verifier of this server towards the provider. */
    codeVerifier: text().notNull(),
    /** The PKCE challenge of the app towards this server. */
    appCodeChallenge: text().notNull(),
    codeHash: text().unique('sso_attempts_code_key'),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tenantId, table.id] }),
    index('sso_attempts_expiry_index').on(table.expiresAt),
  ],
);
