import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { authConfigSchema } from '../src/auth/auth-config';
import { createIdentityProviders } from '../src/auth/identity-providers';
import { systemClock } from '../src/clock';

const KEY_ID = 'signing-key';

export function generateSigningKey() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** The production Google and Apple providers, with their HTTP requests answered from memory. */
export function createVendorStub() {
  const signingKey = generateSigningKey();
  const appleClientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identityTokensByCode = new Map<string, string>();
  const requests: { url: string; form: Record<string, string> }[] = [];
  const unavailableUrls = new Set<string>();

  function signToken(claims: JWTPayload, privateKey: KeyObject = signingKey.privateKey) {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iat, exp: iat + 3600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(privateKey);
  }

  /** The token endpoint exchanges the code for `claims` and the refresh token `refresh:<code>`. */
  async function issueCode(claims: JWTPayload): Promise<string> {
    const code = randomUUID();
    identityTokensByCode.set(code, await signToken(claims));
    return code;
  }

  function createTokenResponse(code = ''): Response {
    if (!identityTokensByCode.has(code)) {
      return Response.json({ error: 'invalid_grant' }, { status: 400 });
    }
    return Response.json({
      token_type: 'Bearer',
      access_token: 'access-token',
      refresh_token: `refresh:${code}`,
      id_token: identityTokensByCode.get(code),
    });
  }

  async function handleRequest(url: string, options: RequestInit): Promise<Response> {
    const form = Object.fromEntries(new URLSearchParams(options.body?.toString()));
    requests.push({ url, form });
    if (unavailableUrls.has(url)) return new Response(null, { status: 502 });

    switch (url) {
      case 'https://www.googleapis.com/oauth2/v3/certs':
      case 'https://appleid.apple.com/auth/keys':
        return Response.json({
          keys: [{ ...signingKey.publicKey.export({ format: 'jwk' }), kid: KEY_ID }],
        });
      case 'https://oauth2.googleapis.com/token':
      case 'https://appleid.apple.com/auth/token':
        return createTokenResponse(form.code);
      case 'https://appleid.apple.com/auth/revoke':
        return new Response(null);
      default:
        throw new Error(`unexpected request to ${url}`);
    }
  }

  const auth = authConfigSchema.parse({
    GOOGLE_CLIENT_ID: 'google-web',
    GOOGLE_CLIENT_SECRET: 'google-secret',
    GOOGLE_NATIVE_CLIENT_IDS: 'google-ios',
    APPLE_SERVICES_ID: 'app.ebbkey.web',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: appleClientKey.privateKey.export({ format: 'pem', type: 'pkcs8' }),
  });
  const config = { auth, publicUrl: 'https://ebbkey.test' };

  return {
    identityProviders: createIdentityProviders(config, systemClock, handleRequest),
    appleClientPublicKey: appleClientKey.publicKey,
    requests,
    unavailableUrls,
    signToken,
    issueCode,
  };
}
