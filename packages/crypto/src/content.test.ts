import { describe, expect, it } from 'vitest';
import { parseContent } from './content';
import { encodeUtf8 } from './encoding';

describe('parseContent', () => {
  it.each([
    [{ type: 'html' }, '', 'metadata.type must be a secret type, got "html"'],
    [{ type: 'file', mimeType: '' }, '', 'fileName must be a string, got undefined'],
    [
      { type: 'credentials' },
      '{"username":{"type":"img"}}',
      'username must be a string, got object',
    ],
    [{ type: 'structured' }, '{}', 'entries must be an array, got object'],
    [{ type: 'structured' }, '[null]', 'key must be a string, got undefined'],
  ])('rejects metadata %j with content %j', (metadata, json, expectedMessage) => {
    expect(() => parseContent(metadata, encodeUtf8(json))).toThrow(expectedMessage);
  });
});
