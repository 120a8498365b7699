// Stands in for Google, Apple and the company's provider. A name is one account under all three.
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { tokenSchema } from '@ebbkey/shared';
import * as z from 'zod';
import {
  IdentityRejectedError,
  type BrowserProvider,
  type Identity,
  type IdentityProviders,
  type NativeProvider,
} from '../src/auth/identity';
import { sendSignInPage } from '../src/auth/sign-in-page';
import { createTestAccountPage, DEFAULT_NAME, NAME_PATTERN } from './test-account-page';

const TEST_ACCOUNT_PATH = '/dev/sign-in';
const DEV_TOKEN_PATTERN = new RegExp(`^dev-token(?::(${NAME_PATTERN}))?$`);

/** Accepts `dev-token`, and `dev-token:<name>` as `<name>@example.test`. */
function verifyDevToken(identityToken: string): Promise<Identity> {
  const match = DEV_TOKEN_PATTERN.exec(identityToken);
  if (match === null) {
    return Promise.reject(new IdentityRejectedError('expected dev-token or dev-token:<name>'));
  }
  const subject = (match[1] ?? DEFAULT_NAME).toLowerCase();
  const email = `${subject}@example.test`;
  return Promise.resolve({ issuer: 'dev', subject, email, isEmailVerified: true });
}

const fakeProvider: NativeProvider & BrowserProvider = {
  verifyCredential: ({ identityToken }) => verifyDevToken(identityToken),
  createAuthorizationUrl: ({ state }) => Promise.resolve(`${TEST_ACCOUNT_PATH}?state=${state}`),
  verifyCallback: (parameters) => verifyDevToken(`dev-token:${parameters.get('code') ?? ''}`),
};

export const fakeIdentityProviders: IdentityProviders = {
  native: { google: fakeProvider, apple: fakeProvider },
  browser: { google: fakeProvider, apple: fakeProvider, oidc: fakeProvider },
};

/** Serves the page to which `fakeIdentityProviders` sends the browser. */
export const fakeAuthRoutes: FastifyPluginCallbackZod = (server, _options, done) => {
  server.get(
    TEST_ACCOUNT_PATH,
    { config: { isPublic: true }, schema: { querystring: z.object({ state: tokenSchema }) } },
    (request, reply) => sendSignInPage(reply, createTestAccountPage(request.query.state)),
  );
  done();
};
