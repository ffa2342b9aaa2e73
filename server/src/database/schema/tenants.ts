import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CURRENT_TIME, instant } from './columns.js';

export const tenants = pgTable('tenants', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull().default('USD'),
  phoneRegion: text().notNull().default('US'),
  messagingEnabled: boolean().notNull().default(false),
  /** The number that service texts are sent from; null for the gateway's default. */
  messagingSenderNumber: text(),
  technicianFinancialAccessEnabled: boolean().notNull().default(false),
  createdAt: instant().notNull().default(CURRENT_TIME),
});
