import { catchCancellation } from './cancellation';

describe('catchCancellation', () => {
  it('returns the result of a completed operation', async () => {
    await expect(catchCancellation('passkey', Promise.resolve('result'))).resolves.toBe('result');
  });

  it.each([
    ['appAuth', { message: 'User cancelled flow' }],
    [
      'appAuth',
      { message: 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)' },
    ],
    ['appAuth', { message: '(org.openid.appauth.general-Fehler -3.)' }],
    ['appleAuthentication', { code: '1001' }],
    ['documentPicker', { code: 'OPERATION_CANCELED' }],
    ['passkey', { error: 'UserCancelled' }],
  ] as const)('returns null when %s rejects with %j', async (library, error) => {
    await expect(catchCancellation(library, Promise.reject(error))).resolves.toBeNull();
  });

  it.each([
    ['appAuth', { code: 'access_denied', message: 'access_denied' }],
    ['appAuth', { message: '(org.openid.appauth.general error -13.)' }],
    ['appleAuthentication', { code: '1000' }],
    ['documentPicker', { code: 'UNABLE_TO_OPEN_FILE_TYPE' }],
    ['passkey', { error: 'NotSupported' }],
  ] as const)('rethrows when %s rejects with %j', async (library, error) => {
    await expect(catchCancellation(library, Promise.reject(error))).rejects.toBe(error);
  });
});
