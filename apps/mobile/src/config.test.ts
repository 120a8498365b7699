import { requireBuildSetting } from './config';

const SETTINGS = {
  defaultInstanceUrl: 'https://secrets.example.com',
  googleWebClientId: '',
  googleIosClientId: '',
};

describe('requireBuildSetting', () => {
  it('returns a configured setting', () => {
    expect(requireBuildSetting('defaultInstanceUrl', SETTINGS)).toBe('https://secrets.example.com');
  });

  it('names an empty setting in its error', () => {
    expect(() => requireBuildSetting('googleWebClientId', SETTINGS)).toThrow(
      'googleWebClientId is missing',
    );
  });
});
