import * as z from 'zod';
import { MAX_TEMPLATE_NAME_LENGTH } from '../core';
import {
  createNameSchema,
  expiryHoursSchema,
  idListSchema,
  idSchema,
  ipAllowSchema,
  maxOpensSchema,
} from './fields';

const protectionsSchema = z.object({ pin: z.boolean(), email: z.boolean(), key: z.boolean() });
export type Protections = z.infer<typeof protectionsSchema>;

export const templateRequestSchema = z.object({
  name: createNameSchema(MAX_TEMPLATE_NAME_LENGTH),
  expiryHours: expiryHoursSchema,
  maxOpens: maxOpensSchema,
  protections: protectionsSchema,
  ipAllow: ipAllowSchema.default([]),
  labelIds: idListSchema.default([]),
  /** Whether the organisation owns the template. An update does not change it. */
  isShared: z.boolean().default(false),
});
export type TemplateRequest = z.infer<typeof templateRequestSchema>;

export const templateSchema = templateRequestSchema.extend({ id: idSchema });
export type Template = z.infer<typeof templateSchema>;
