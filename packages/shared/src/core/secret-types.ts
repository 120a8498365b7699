export const SECRET_TYPES = ['text', 'credentials', 'file', 'qr', 'structured'] as const;
export type SecretType = (typeof SECRET_TYPES)[number];

export const SECRET_TYPE_NAMES: Record<SecretType, string> = {
  text: 'Text',
  credentials: 'Credentials',
  file: 'File',
  qr: 'QR code',
  structured: 'Key–value data',
};

export const REQUEST_KINDS = ['password', 'credentials', 'file'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

/** The type of the secret that answers each kind of envelope. */
export const SECRET_TYPE_BY_REQUEST_KIND = {
  password: 'text',
  credentials: 'credentials',
  file: 'file',
} as const satisfies Record<RequestKind, SecretType>;
