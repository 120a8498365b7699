import type { ApiConfig } from '../config';

export function getRelyingPartyId({ publicUrl }: ApiConfig): string {
  return new URL(publicUrl).hostname;
}

/** The Android app reports a hash of its signing certificate in place of a web origin. */
export function getExpectedOrigins({ publicUrl, auth }: ApiConfig): string[] {
  const androidOrigins = auth.androidCertFingerprints.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return [publicUrl, ...androidOrigins];
}
