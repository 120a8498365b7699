import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';
import { StartupError } from '../startup-error';
import { createContentSecurityPolicy, type Directives } from './content-security-policy';

/** In order of preference. */
const COMPRESSED_ENCODINGS = ['br', 'gzip'] as const;

export interface HtmlPage {
  contentSecurityPolicy: string;
  bodies: Record<'br' | 'gzip' | 'identity', Buffer>;
}

/** Reads and compresses a built page once. @throws StartupError if it has not been built. */
export async function loadHtmlPage(path: string, directives?: Directives): Promise<HtmlPage> {
  const html = await readFile(path).catch((cause: unknown) => {
    throw new StartupError(`Cannot read ${path}. Run \`npm run build\`.`, { cause });
  });
  return {
    contentSecurityPolicy: createContentSecurityPolicy(html.toString(), directives),
    bodies: {
      br: await promisify(brotliCompress)(html),
      gzip: await promisify(gzip)(html, { level: 9 }),
      identity: html,
    },
  };
}

export function sendHtmlPage(reply: FastifyReply, page: HtmlPage): FastifyReply {
  const acceptedEncodings = new Negotiator(reply.request).encodings([...COMPRESSED_ENCODINGS]);
  const encoding = COMPRESSED_ENCODINGS.find((name) => acceptedEncodings.includes(name));
  if (encoding !== undefined) void reply.header('content-encoding', encoding);
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': page.contentSecurityPolicy,
      'cross-origin-opener-policy': 'same-origin',
      vary: 'accept-encoding',
    })
    .send(page.bodies[encoding ?? 'identity']);
}
