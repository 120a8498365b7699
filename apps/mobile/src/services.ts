// Everything that the screens need from the device. The production entry point implements it in
// src/native/, and the dev entry points pass stand-ins, so this module imports only types.
import type {
  AuthorizationResult,
  ClientPlatform,
  PickedFile,
  RequestIdentityCredential,
  Unsubscribe,
} from '@ebbkey/client';
import type { Bytes } from '@ebbkey/crypto';
import type { ColorScheme, SignInProvider, WebAuthnJson } from '@ebbkey/shared';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** After `denied`, only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface BrowserSignInRequest {
  instanceUrl: string;
  /** When omitted, the instance chooses. */
  provider?: SignInProvider;
}

export interface SignInService {
  google: RequestIdentityCredential;
  /** Null on Android, where Apple sign-in uses `browser`. */
  apple: RequestIdentityCredential | null;
  /** Signs in at the instance's `/auth/start` page. Resolves to null on cancellation. */
  browser: (request: BrowserSignInRequest) => Promise<AuthorizationResult | null>;
}

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface ShareSheetService {
  /** Resolves to false if the user closes the sheet without sharing. */
  shareText: (text: string) => Promise<boolean>;
}

export interface FileService {
  /** Resolves to null on cancellation. It neither reads the file nor leaves a copy of it. */
  pickFile: () => Promise<PickedFile | null>;
  /** Asks for a destination and sanitises `fileName`. Resolves to false on cancellation. */
  saveFile: (fileName: string, bytes: Bytes) => Promise<boolean>;
}

export type QrImportResult =
  { status: 'decoded'; bytes: Bytes } | { status: 'not_found' } | { status: 'cancelled' };

export interface QrScannerProps {
  style?: StyleProp<ViewStyle>;
  /** May be called repeatedly while a code is in view. */
  onScan: (bytes: Bytes) => void;
  /** The camera is missing or has failed. */
  onError: (error: Error) => void;
}

export interface QrCodeService {
  /** Opens the photo picker, which needs no permission. */
  importImage: () => Promise<QrImportResult>;
  /** Prompts if the system still allows it, and resolves to whether the camera may be used. */
  requestCameraPermission: () => Promise<boolean>;
  /** A camera preview that scans while mounted. Mount it only with the camera permission. */
  Scanner: ComponentType<QrScannerProps>;
}

/** A modal picker for a date and time in the device's time zone. */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  date: Date;
  minimumDate: Date;
  maximumDate: Date;
  colorScheme: ColorScheme;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export interface SecurityKeyService {
  /**
   * Whether the build is associated with the instance's domain. Any other instance registers keys
   * in the system browser, at `KEY_REGISTRATION_PATH`.
   */
  supportsInstance: (instanceUrl: string) => boolean;
  /** Takes WebAuthn creation options. Resolves to null on cancellation. */
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}

export interface PushService {
  /**
   * Starts delivery for the signed-in account. No vendor issues tokens, so `deviceToken` is any
   * stable identifier of that account on this device.
   */
  register: (deviceToken: string) => Promise<void>;
  /** Stops delivery and removes the displayed notifications. */
  unregister: () => Promise<void>;
  /** Notifies the user of the envelope's response, unless that has already happened. */
  onEnvelopeUsed: (envelopeId: string) => Promise<void>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /**
   * Calls `listener` for each tapped notification, including one tapped before subscribing, such as
   * the one that launched the app.
   */
  subscribeToTaps: (listener: (envelopeId: string) => void) => Unsubscribe;
}

export interface SystemService {
  /** Opens `url` in the system browser. */
  openUrl: (url: string) => Promise<void>;
  /** Opens the app's page in the system settings, which lists its permissions. */
  openAppSettings: () => Promise<void>;
  openKeyboardSettings: () => Promise<void>;
}

export interface KeyboardSession {
  instanceUrl: string;
  sessionToken: string;
}

export interface KeyboardService {
  /** Stores the session where the system keyboard reads it. */
  shareSession: (session: KeyboardSession) => Promise<void>;
  clearSession: () => Promise<void>;
}

export interface Services {
  platform: ClientPlatform;
  signIn: SignInService;
  clipboard: ClipboardService;
  shareSheet: ShareSheetService;
  files: FileService;
  qrCodes: QrCodeService;
  DatePicker: ComponentType<DatePickerProps>;
  securityKeys: SecurityKeyService;
  push: PushService;
  system: SystemService;
  keyboard: KeyboardService;
}
