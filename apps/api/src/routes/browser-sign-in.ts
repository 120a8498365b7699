import { providersResponseSchema, SIGN_IN_PROVIDERS, tokenSchema } from '@ebbkey/shared';
import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import {
  finishBrowserSignIn,
  listBrowserProviders,
  startBrowserSignIn,
} from '../auth/browser-sign-in';
import { CALLBACK_PATH } from '../auth/identity';
import { sendSignInPage } from '../auth/sign-in-page';
import type { RoutePlugin } from '../dependencies';

const startQuerySchema = z.object({
  redirect_uri: z.string(),
  state: z.string().regex(/^[ -~]{1,512}$/, 'expected 1 to 512 printable ASCII characters'),
  code_challenge: tokenSchema,
  code_challenge_method: z.literal('S256'),
  provider: z.enum(SIGN_IN_PROVIDERS).optional(),
});

const callbackSchema = z
  .object({ state: z.string(), code: z.string(), iss: z.string(), error: z.string() })
  .partial();

const EXPIRED_PAGE = {
  title: 'This sign-in has expired',
  bodyHtml: '<p>Go back to Ebbkey and sign in again.</p>',
};

export const browserSignInRoutes: RoutePlugin = (server, dependencies, done) => {
  const config = { isPublic: true };

  async function answerCallback(
    parameters: z.infer<typeof callbackSchema>,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const context = { ...dependencies, log: reply.log };
    const clientUrl = await finishBrowserSignIn(context, new URLSearchParams(parameters));
    if (clientUrl === null) return sendSignInPage(reply.code(400), EXPIRED_PAGE);
    return reply.redirect(clientUrl, 303);
  }

  server.get(
    '/auth/providers',
    {
      config,
      schema: { summary: 'List the sign-in providers', response: { 200: providersResponseSchema } },
    },
    () => ({ providers: listBrowserProviders(dependencies.identityProviders) }),
  );

  server.get(
    '/auth/start',
    {
      config,
      schema: {
        summary: 'Start a browser sign-in with PKCE',
        querystring: startQuerySchema,
        response: { 303: z.undefined().describe('Redirects to the identity provider') },
      },
    },
    async ({ query, log }, reply) => {
      const client = {
        clientRedirectUri: query.redirect_uri,
        clientState: query.state,
        clientCodeChallenge: query.code_challenge,
      };
      const url = await startBrowserSignIn({ ...dependencies, log }, client, query.provider);
      return reply.redirect(url, 303);
    },
  );

  server.get(
    CALLBACK_PATH,
    { config, exposeHeadRoute: false, schema: { querystring: callbackSchema } },
    (request, reply) => answerCallback(request.query, reply),
  );

  // Apple returns the browser with a form POST.
  server.register(formBody);
  server.post(CALLBACK_PATH, { config, schema: { body: callbackSchema } }, (request, reply) =>
    answerCallback(request.body, reply),
  );

  done();
};
