import * as z from 'zod';
import { MAX_LABEL_NAME_LENGTH } from '../core';
import { createNameSchema, idSchema } from './fields';

export const labelRequestSchema = z.object({
  name: createNameSchema(MAX_LABEL_NAME_LENGTH),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'expected a colour as #RRGGBB'),
  /** Whether the organisation owns the label. An update does not change it. */
  isShared: z.boolean().default(false),
});
export type LabelRequest = z.infer<typeof labelRequestSchema>;

export const labelSchema = labelRequestSchema.extend({ id: idSchema });
export type Label = z.infer<typeof labelSchema>;
