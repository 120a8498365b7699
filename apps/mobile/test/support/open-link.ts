import { createResponseError, createSecretOpener, type AccessTransport } from '@ebbkey/client/open';
import { parseLink } from '@ebbkey/shared';
import type { ApiProcess } from '@ebbkey/test/support/api-process';

/** Opens `link` with the recipient page's code, and rejects with the message that it would show. */
export async function openLink(api: ApiProcess, link: string, pin?: string) {
  const parsedLink = parseLink('secret', link);
  if (parsedLink.status !== 'valid') throw new Error(`link is ${parsedLink.status}: ${link}`);

  const transport: AccessTransport = {
    postJson: async (path, requestBody) => {
      const { status, body } = await api.request('POST', path, requestBody);
      if (status !== 200) throw createResponseError(status, body);
      return body;
    },
    download: async ({ path, downloadToken, onChunk }) => {
      const headers = { authorization: `Bearer ${downloadToken}` };
      onChunk((await api.request('GET', path, undefined, { headers })).bytes);
    },
  };
  const { id: secretId, key: linkKey } = parsedLink;
  const opener = createSecretOpener({ transport, webCrypto: crypto, secretId, linkKey });
  const result = await opener.openSecret({ pin });
  if (result.status !== 'opened')
    throw new Error(`the secret requires a ${result.proofType} proof`);
  return result.content;
}
