import {
  encodeBase64Url,
  encryptContent,
  generateLinkKey,
  generateRandomBytes,
  type SecretContent,
} from '@ebbkey/crypto';
import { describe, expect, it, vi } from 'vitest';
import { ApiError, createNetworkError } from './errors';
import { createSecretOpener } from './secret-opener';
import type { DownloadRequest } from './transport';

const PARTIAL_BYTES = 100;
const linkKey = generateLinkKey(crypto);
const content: SecretContent = {
  type: 'file',
  bytes: generateRandomBytes(crypto, 1_000),
  fileName: 'a.bin',
  mimeType: '',
};
const { header, body } = await encryptContent(crypto, linkKey, content);

function createFileOpener() {
  const open = vi.fn().mockResolvedValue({
    status: 'download_ready',
    downloadToken: 'token',
    sizeBytes: body.length,
  });
  const release = vi.fn().mockResolvedValue({
    status: 'released',
    ciphertextHeader: encodeBase64Url(header),
    remainingOpens: 0,
  });
  const download = vi.fn(async ({ offsetBytes, onChunk }: DownloadRequest) =>
    onChunk(body.subarray(offsetBytes)),
  );
  const transport = {
    download,
    postJson: (path: string) => (path.endsWith('/open') ? open() : release()),
  };
  return {
    open,
    release,
    download,
    ...createSecretOpener({ transport, webCrypto: crypto, secretId: 'id', linkKey }),
  };
}

async function createInterruptedOpener() {
  const opener = createFileOpener();
  opener.download.mockImplementationOnce(async ({ onChunk }) =>
    onChunk(body.subarray(0, PARTIAL_BYTES)),
  );
  await expect(opener.openSecret()).rejects.toEqual(createNetworkError());
  return opener;
}

describe('openSecret for a file', () => {
  it('returns the decrypted content', async () => {
    expect(await createFileOpener().openSecret()).toEqual({
      status: 'opened',
      content,
      remainingOpens: 0,
    });
  });

  it('does not request the release of a truncated body', async () => {
    const { release } = await createInterruptedOpener();

    expect(release).not.toHaveBeenCalled();
  });

  it('resumes an interrupted download at the received offset', async () => {
    const { openSecret, download } = await createInterruptedOpener();

    expect(await openSecret()).toMatchObject({ content });
    expect(download).toHaveBeenLastCalledWith(
      expect.objectContaining({ offsetBytes: PARTIAL_BYTES }),
    );
  });

  it('requests a new downloadToken when the earlier one has expired', async () => {
    const { openSecret, download, open } = await createInterruptedOpener();
    download.mockRejectedValueOnce(new ApiError(410, 'gone', 'Expired or already opened'));

    expect(await openSecret()).toMatchObject({ content });
    expect(open).toHaveBeenCalledTimes(2);
  });
});
