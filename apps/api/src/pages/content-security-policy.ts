import { createHash } from 'node:crypto';

export type Directives = Record<string, string[]>;

const BASE_DIRECTIVES: Directives = {
  'default-src': ["'none'"],
  'connect-src': ["'self'"],
  'img-src': ['data:'],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
};

/** Allows the inline scripts and styles of `html` by hash, and otherwise only `directives`. */
export function createContentSecurityPolicy(html: string, directives: Directives = {}): string {
  const policy = { ...BASE_DIRECTIVES, ...directives };
  for (const [, tagName = '', content] of html.matchAll(/<(script|style)\b[^>]*>(.*?)<\/\1>/gs)) {
    const name = `${tagName}-src`;
    if (content) policy[name] = [...(policy[name] ?? []), createHashSource(content)];
  }
  return Object.entries(policy)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}

function createHashSource(content: string): string {
  // Browsers normalise line endings before they hash.
  const hash = createHash('sha256').update(content.replace(/\r\n?/g, '\n')).digest('base64');
  return `'sha256-${hash}'`;
}
