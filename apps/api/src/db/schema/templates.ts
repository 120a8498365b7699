import type { Protections } from '@ebbkey/shared';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createShareableConstraints, shareableColumns } from './shareable-columns';

export const templates = pgTable(
  'templates',
  {
    ...shareableColumns,
    expiryHours: integer().notNull(),
    maxOpens: integer().notNull(),
    protections: jsonb().$type<Protections>().notNull(),
    ipAllow: text().array().notNull(),
    labelIds: text().array().notNull(),
  },
  createShareableConstraints,
);
