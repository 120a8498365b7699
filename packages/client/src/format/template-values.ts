import { formatDuration, getExpirySeconds } from '@ebbkey/shared';
import { parseMaxOpens, type TemplateValues } from '../forms/secret-form';
import { formatMaxOpens, listProtectionNames } from './settings';

/** Returns a form's settings after the policy's caps: "3 opens · 1 day · PIN · IP allow list". */
export function summarizeTemplateValues(values: TemplateValues, nowMs: number): string {
  return [
    formatMaxOpens(parseMaxOpens(values)),
    formatDuration(getExpirySeconds(values.expiry, nowMs)),
    ...listProtectionNames(values.protections),
    ...(values.ipAllowText === '' ? [] : ['IP allow list']),
  ].join(' · ');
}
