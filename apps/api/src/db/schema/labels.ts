import { pgTable, text } from 'drizzle-orm/pg-core';
import { createShareableConstraints, shareableColumns } from './shareable-columns';

export const labels = pgTable(
  'labels',
  { ...shareableColumns, color: text().notNull() },
  createShareableConstraints,
);
