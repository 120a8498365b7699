import { describe, expect, it } from 'vitest';
import { createAuthorizationRequest, parseAuthorizationRedirect } from './authorization';

const instanceUrl = 'https://secrets.example.com';
const redirectUri = `${instanceUrl}/app/auth/callback`;
const request = await createAuthorizationRequest(crypto, { instanceUrl, redirectUri });

describe('createAuthorizationRequest', () => {
  it('keeps codeVerifier out of authorizationUrl', () => {
    expect(request.authorizationUrl).not.toContain(request.codeVerifier);
  });
});

describe('parseAuthorizationRedirect', () => {
  it('returns the code and issuer when state matches', () => {
    const redirectUrl = `${redirectUri}?code=abc&state=${request.state}&iss=${instanceUrl}`;

    expect(parseAuthorizationRedirect(request, redirectUrl)).toEqual({
      authorizationCode: 'abc',
      codeVerifier: request.codeVerifier,
      issuer: instanceUrl,
    });
  });

  it('rejects a different state', () => {
    expect(() =>
      parseAuthorizationRedirect(request, `${redirectUri}?code=abc&state=other`),
    ).toThrow('wasn’t started here');
  });

  it('throws error_description when there is no code', () => {
    const redirectUrl = `${redirectUri}?error=x&error_description=Not+allowed&state=${request.state}`;

    expect(() => parseAuthorizationRedirect(request, redirectUrl)).toThrow('Not allowed');
  });
});
