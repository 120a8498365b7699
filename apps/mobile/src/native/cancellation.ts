// These libraries reject when the user closes their sheet, each with an error of its own shape.

interface NativeError {
  code?: unknown;
  error?: unknown;
  message?: unknown;
}

// AppAuth reports cancellation only in the message, which iOS localises around the domain and code.
const APP_AUTH_CANCELLATION_PATTERN = /^User cancelled flow$|org\.openid\.appauth\.general\D*-3\b/;

const CANCELLATION_CHECKS = {
  appAuth: ({ message }: NativeError) => APP_AUTH_CANCELLATION_PATTERN.test(String(message)),
  appleAuthentication: ({ code }: NativeError) => code === '1001',
  documentPicker: ({ code }: NativeError) => code === 'OPERATION_CANCELED',
  passkey: ({ error }: NativeError) => error === 'UserCancelled',
};

/** Resolves to null if the user cancels `operation`, and rethrows every other failure. */
export async function catchCancellation<Result>(
  library: keyof typeof CANCELLATION_CHECKS,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (CANCELLATION_CHECKS[library](error as NativeError)) return null;
    throw error;
  }
}
