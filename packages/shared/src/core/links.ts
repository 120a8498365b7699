import { base64urlnopad } from '@scure/base';

const PATH_PREFIXES = { secret: 's', envelope: 'e' } as const;
export type LinkKind = keyof typeof PATH_PREFIXES;

/** `key` is the link key of a secret, or the X25519 public key of an envelope. */
export type ParsedLink =
  | { status: 'valid'; id: string; key: Uint8Array<ArrayBuffer> }
  /** The fragment is missing, truncated or not base64url. */
  | { status: 'incomplete'; id: string }
  /** An intermediary percent-encoded the `#`, so the key was sent to the server. */
  | { status: 'altered'; id: string }
  | { status: 'invalid' };

export function formatLink(kind: LinkKind, origin: string, id: string, key: Uint8Array): string {
  return `${origin}/${PATH_PREFIXES[kind]}/${id}#${base64urlnopad.encode(key)}`;
}

/**
 * Parses a link as it arrives from a mail or chat client. A query string, a trailing slash and
 * anything after the first 43 characters of the fragment are ignored.
 */
export function parseLink(kind: LinkKind, link: string): ParsedLink {
  const pathPattern = new RegExp(`/${PATH_PREFIXES[kind]}/([\\w-]{22})(?![\\w-])([^#]*)#?(.*)`);
  const [, id, pathSuffix = '', fragment = ''] = pathPattern.exec(link) ?? [];
  if (id === undefined) return { status: 'invalid' };

  // 32 bytes leave the two low bits of the 43rd character zero, so it has 16 possible values.
  const [encodedKey] = /^[\w-]{42}[AEIMQUYcgkosw048]/.exec(fragment) ?? [];
  if (encodedKey !== undefined) {
    return { status: 'valid', id, key: new Uint8Array(base64urlnopad.decode(encodedKey)) };
  }
  return { status: pathSuffix.includes('%23') ? 'altered' : 'incomplete', id };
}

/** Only http and https URLs in secret content may be rendered as links. */
export function isHttpUrl(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}
