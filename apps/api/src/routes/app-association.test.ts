import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { useTestApi } from '../../test/test-api';

const FINGERPRINT = Array(32).fill('FB').join(':');
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const api = useTestApi({
  env: {
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    APPLE_SERVICES_ID: 'app.ebbkey.web',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
  },
});

it('associates the iOS app for web credentials', async () => {
  const { body } = await api.request('GET', '/.well-known/apple-app-site-association');
  expect(body).toEqual({ webcredentials: { apps: ['TEAM123456.app.ebbkey'] } });
});

it('associates the Android app by its signing certificate', async () => {
  const { body } = await api.request('GET', '/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: { package_name: 'app.ebbkey', sha256_cert_fingerprints: [FINGERPRINT] },
    },
  ]);
});
