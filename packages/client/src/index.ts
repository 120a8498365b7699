export type { Bytes, Credentials, SecretContent, StructuredEntry } from '@ebbkey/crypto';
export { REQUEST_TIMEOUT_MS } from './api/http';
export * from './api/key-registration';
export * from './auth/authorization';
export * from './auth/instance-url';
export * from './auth/provider-marks';
export * from './client';
export { canViewResponseAgain, getEnvelopeState } from './envelope-state';
export * from './format/account';
export * from './format/confirmations';
export * from './format/envelopes';
export * from './format/results';
export * from './format/secrets';
export * from './format/settings';
export * from './format/template-values';
export * from './format/time';
export * from './forms/envelope-form';
export * from './forms/expiry-presets';
export { getFirstError, toggleId, type FieldErrors } from './forms/fields';
export * from './forms/password-generator';
export * from './forms/password-insertion';
export * from './forms/policy-form';
export * from './forms/qr-image';
export * from './forms/secret-form';
export * from './forms/template-form';
export {
  CancelledError,
  getErrorMessage,
  UserFacingError,
  ApiError,
  listContentFields,
  toContentFile,
  type ContentField,
  type ContentFile,
  type OpenedSecret,
  type PickedFile,
} from './open';
export type * from './platform';
export * from './secret-state';
export { canEditItem, isAdmin, type AccountState } from './session/account';
export type { CreatedEnvelope } from './session/envelopes';
export { startLiveUpdates } from './session/live-updates';
export type { CreatedSecret } from './session/secrets';
export type { Session } from './session/session';
export { listPendingEnvelopeIds, SESSION_STORAGE_KEY } from './session/stored-session';
export { THEME_NAMES, THEME_PREFERENCES, type ThemePreference } from './stores/theme';
