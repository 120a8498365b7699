import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import type { ApiDependencies } from '../dependencies';
import type { Directives } from '../pages/content-security-policy';
import { loadHtmlPage, sendHtmlPage } from '../pages/html-page';

const ASSET_PATH_PREFIX = '/app/assets/';

function createWebAppDirectives(publicUrl: string): Directives {
  return {
    'script-src': ["'self'"],
    'style-src': ["'self'"],
    'font-src': ["'self'"],
    'img-src': ["'self'"],
    // Safari before 15.4 does not count the origin's WebSocket as 'self'.
    'connect-src': ["'self'", publicUrl.replace(/^http/, 'ws')],
  };
}

/** Serves the built pages. No request here reads or changes a secret. */
export const pageRoutes: FastifyPluginAsync<ApiDependencies> = async (
  server,
  { config, pageDirectories: { recipient, web } = {} },
) => {
  if (recipient !== undefined) await addRecipientPages(server, recipient);
  if (web !== undefined) await addWebApp(server, web, config.publicUrl);
};

async function addRecipientPages(server: FastifyInstance, directory: string): Promise<void> {
  const [secretPage, envelopePage] = await Promise.all([
    loadHtmlPage(join(directory, 'secret.html')),
    loadHtmlPage(join(directory, 'envelope.html')),
  ]);
  // Wildcards, because the page itself explains a truncated or altered link.
  server.get('/s/*', (_request, reply) => sendHtmlPage(reply, secretPage));
  server.get('/e/*', (_request, reply) => sendHtmlPage(reply, envelopePage));
}

async function addWebApp(
  server: FastifyInstance,
  directory: string,
  publicUrl: string,
): Promise<void> {
  const webAppPage = await loadHtmlPage(
    join(directory, 'index.html'),
    createWebAppDirectives(publicUrl),
  );
  await server.register(fastifyStatic, {
    root: directory,
    prefix: '/app/',
    // One route per file, which leaves every other path to the web app's router.
    wildcard: false,
    index: false,
    globIgnore: ['index.html', '**/*.{br,gz}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      // Vite puts a content hash in each asset's name.
      if (reply.request.url.startsWith(ASSET_PATH_PREFIX)) {
        void reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
    },
  });
  server.get(`${ASSET_PATH_PREFIX}*`, (_request, reply) => reply.callNotFound());
  server.get('/app', (_request, reply) => sendHtmlPage(reply, webAppPage));
  server.get('/app/*', (_request, reply) => sendHtmlPage(reply, webAppPage));
  server.get('/', (_request, reply) => reply.redirect('/app'));
}
