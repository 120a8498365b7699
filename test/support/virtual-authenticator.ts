import type { Page } from '@playwright/test';

export interface VirtualAuthenticator {
  /** While false, assertions carry a signature that the server must reject. */
  setSignatureValid: (isValid: boolean) => Promise<void>;
  /** Turns the authenticator into one that was never registered. */
  clearCredentials: () => Promise<void>;
}

/**
 * Attaches a USB security key without a PIN, which confirms every request. It survives navigation
 * within `page`. WebAuthn accepts the host `localhost` but not `127.0.0.1`.
 */
export async function addVirtualAuthenticator(page: Page): Promise<VirtualAuthenticator> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'usb', automaticPresenceSimulation: true },
  });
  return {
    setSignatureValid: async (isValid) => {
      await session.send('WebAuthn.setResponseOverrideBits', {
        authenticatorId,
        isBogusSignature: !isValid,
      });
    },
    clearCredentials: async () => {
      await session.send('WebAuthn.clearCredentials', { authenticatorId });
    },
  };
}
