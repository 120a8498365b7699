import { ApiError, getErrorMessage } from '@ebbkey/client/open';
import { GONE_DENIAL } from '@ebbkey/shared/core';

export interface Refusal {
  title: string;
  description: string;
}

const REFUSALS_BY_CODE = new Map<string, Refusal>([
  [
    GONE_DENIAL.code,
    {
      title: 'This envelope is closed',
      description: 'It has expired or was withdrawn. Ask the person who sent it for a new link.',
    },
  ],
  [
    'already_submitted',
    {
      title: 'This envelope was already submitted',
      description: 'It takes one response only. Ask the person who sent it for a new link.',
    },
  ],
]);

/** Returns why the envelope will never accept a submission, or `undefined` if a retry may work. */
export function findRefusal(error: unknown): Refusal | undefined {
  return error instanceof ApiError ? REFUSALS_BY_CODE.get(error.code) : undefined;
}

export function getFailureMessage(error: unknown): string {
  const refusal = findRefusal(error);
  if (refusal === undefined) return getErrorMessage(error);
  return `Your response wasn’t sent. ${refusal.title}. ${refusal.description}`;
}
