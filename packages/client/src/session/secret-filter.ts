import { parseLink, titleSchema, type Secret, type SecretFilter } from '@ebbkey/shared';
import { getSecretState } from '../secret-state';

/** A link key, whole or after a `#`, in text that is not a well-formed secret link. */
const LINK_KEY_PATTERN = /(#|%23)[\w-]{16}|(^|[^\w-])[\w-]{43}($|[^\w-])/;

type Search = { kind: 'title'; text: string } | { kind: 'link'; id: string | null };

/** A pasted link is looked up by its id alone, so that its fragment never leaves the device. */
export function parseSearch(input = ''): Search {
  const link = parseLink('secret', input);
  if (link.status !== 'invalid') return { kind: 'link', id: link.id };
  // Mail scanners rewrite links in many encodings, all of which are too long for a title.
  const mayHoldKey = LINK_KEY_PATTERN.test(input) || !titleSchema.safeParse(input).success;
  if (mayHoldKey) return { kind: 'link', id: null };
  return { kind: 'title', text: input.trim() };
}

export function matchesSecretFilter(secret: Secret, filter: SecretFilter, nowMs: number): boolean {
  if (filter.state !== undefined && filter.state !== getSecretState(secret, nowMs)) return false;
  if (filter.labelId !== undefined && !secret.labelIds.includes(filter.labelId)) return false;
  const search = parseSearch(filter.search);
  if (search.kind === 'link') return search.id === secret.id;
  return (secret.title ?? '').toLowerCase().includes(search.text.toLowerCase());
}
