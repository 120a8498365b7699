import { formatFileUri, getFileSystemPath } from './file-uri';

describe('formatFileUri', () => {
  it('percent-encodes the characters that would end or change the path', () => {
    expect(formatFileUri('/tmp/50% off #1?.pdf')).toBe('file:///tmp/50%25%20off%20%231%3F.pdf');
  });
});

describe('getFileSystemPath', () => {
  it('decodes a file URI', () => {
    expect(getFileSystemPath('file:///tmp/r%C3%A9sum%C3%A9%20%231.pdf')).toBe('/tmp/résumé #1.pdf');
  });

  it('leaves a content URI encoded', () => {
    const uri = 'content://com.android.externalstorage.documents/document/primary%3Aa%2Fb.pdf';

    expect(getFileSystemPath(uri)).toBe(uri);
  });
});
