import { createHash } from 'node:crypto';
import { SignJWT } from 'jose';
import * as openid from 'openid-client';
import type { AppleConfig } from '../auth-config';
import {
  IdentityRejectedError,
  type AppleGrant,
  type BrowserProvider,
  type Identity,
  type NativeCredential,
  type NativeProvider,
} from '../identity';
import { createAuthorizationCodeFlow, createClientConfiguration } from './authorization-code-flow';
import { createTokenVerifier } from './identity-token';
import type { ProviderContext } from './provider-context';

const APPLE_METADATA = {
  issuer: 'https://appleid.apple.com',
  authorization_endpoint: 'https://appleid.apple.com/auth/authorize',
  token_endpoint: 'https://appleid.apple.com/auth/token',
  revocation_endpoint: 'https://appleid.apple.com/auth/revoke',
  jwks_uri: 'https://appleid.apple.com/auth/keys',
};
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

interface AppleProvider extends NativeProvider, BrowserProvider {
  revokeGrant: (grant: AppleGrant) => Promise<void>;
}

/** To Apple, the iOS app (`bundleId`) and the browser flow (`servicesId`) are separate clients. */
export function createAppleProvider(
  { servicesId, teamId, keyId, privateKey }: AppleConfig,
  bundleId: string,
  context: ProviderContext,
): AppleProvider {
  // Apple issues no client secret: each client signs a short-lived one.
  async function createConfiguration(clientId: string): Promise<openid.Configuration> {
    const nowSeconds = Math.floor(context.clock.now().getTime() / 1000);
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_METADATA.issuer)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + CLIENT_SECRET_LIFETIME_SECONDS)
      .sign(privateKey);
    return createClientConfiguration(APPLE_METADATA, { clientId, clientSecret }, context);
  }

  const verifyIdentityToken = createTokenVerifier(
    {
      issuers: [APPLE_METADATA.issuer],
      audiences: [bundleId],
      jwksUrl: APPLE_METADATA.jwks_uri,
      // The phone's Apple library hashes the nonce before it passes it on.
      encodeNonce: (nonce) => createHash('sha256').update(nonce).digest('hex'),
    },
    context,
  );

  async function verifyCredential(credential: NativeCredential): Promise<Identity> {
    const identity = await verifyIdentityToken(credential);
    if (credential.authorizationCode === undefined) return identity;

    const tokens = await openid.genericGrantRequest(
      await createConfiguration(bundleId),
      'authorization_code',
      { code: credential.authorizationCode },
    );
    if (tokens.refresh_token === undefined || tokens.claims()?.sub !== identity.subject) {
      throw new IdentityRejectedError('authorizationCode gave no refresh token for this subject');
    }
    return { ...identity, appleGrant: { clientId: bundleId, refreshToken: tokens.refresh_token } };
  }

  async function revokeGrant({ clientId, refreshToken }: AppleGrant): Promise<void> {
    const configuration = await createConfiguration(clientId);
    await openid.tokenRevocation(configuration, refreshToken, { token_type_hint: 'refresh_token' });
  }

  const browserProvider = createAuthorizationCodeFlow(
    {
      getConfiguration: () => createConfiguration(servicesId),
      // Apple accepts a scope only together with a form POST to the callback.
      parameters: { scope: 'email', response_mode: 'form_post' },
      keepsAppleGrant: true,
    },
    context,
  );
  return { ...browserProvider, verifyCredential, revokeGrant };
}
