import { createHash } from 'node:crypto';
import { formatCssVariables, LOGO_PATH } from '@ebbkey/shared';
import type { FastifyReply } from 'fastify';

const BASE_STYLE = `
:root { ${formatCssVariables('dark')} color-scheme: dark; }
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px;
  background: var(--color-brand-background); color: var(--color-text);
  font: 1rem/1.5 system-ui, sans-serif;
}
main { display: grid; gap: 16px; width: 100%; max-width: 24rem; }
svg { width: 56px; margin-left: -16px; fill: var(--color-accent); }
h1 { font-size: 1.5rem; font-weight: 600; line-height: 1.25; }
p { color: var(--color-text-muted); }
`;

/** Every field is inserted unescaped, so none may contain request data. */
export interface SignInPage {
  title: string;
  bodyHtml: string;
  style?: string;
}

/** Sends a page without scripts, for a browser that is between a client and a provider. */
export function sendSignInPage(reply: FastifyReply, page: SignInPage): FastifyReply {
  const style = BASE_STYLE + (page.style ?? '');
  const styleHash = createHash('sha256').update(style).digest('base64');
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title} · Ebbkey</title>
<style>${style}</style>
<main>
<svg viewBox="0 0 64 64" role="img" aria-label="Ebbkey"><path d="${LOGO_PATH}"/></svg>
<h1>${page.title}</h1>
${page.bodyHtml}
</main>
</html>`;
  const policy = `default-src 'none'; style-src 'sha256-${styleHash}'; frame-ancestors 'none'`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(html);
}
