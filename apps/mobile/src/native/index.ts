import { listPendingEnvelopeIds } from '@ebbkey/client';
import { Platform } from 'react-native';
import { createPushService } from '../push/push-service';
import type { Services } from '../services';
import { createBackgroundScheduler } from './background-scheduler';
import { clientPlatform } from './client-platform';
import { clipboardService } from './clipboard';
import { DatePicker } from './DatePicker';
import { fileService } from './files';
import { keyboardService } from './keyboard';
import { notificationCenter } from './notification-center';
import { qrCodeService } from './qr';
import { securityKeyService } from './security-keys';
import { shareSheetService } from './share-sheet';
import { requestAppleCredential } from './sign-in/apple';
import { signInWithBrowser } from './sign-in/browser';
import { requestGoogleCredential } from './sign-in/google';
import { systemService } from './system';
import { TEMPORARY_DIRECTORY_PREFIX, deleteTemporaryFiles } from './temporary-files';

/**
 * Call once, at the top level of an entry point. It registers the background task and notification
 * handlers, which Android runs without mounting a component.
 */
export function createNativeServices(): Services {
  // A process that was killed during a save or an upload has left its file behind.
  void deleteTemporaryFiles(TEMPORARY_DIRECTORY_PREFIX);

  return {
    platform: clientPlatform,
    signIn: {
      google: requestGoogleCredential,
      apple: Platform.OS === 'ios' ? requestAppleCredential : null,
      browser: signInWithBrowser,
    },
    clipboard: clipboardService,
    shareSheet: shareSheetService,
    files: fileService,
    qrCodes: qrCodeService,
    DatePicker,
    securityKeys: securityKeyService,
    push: createPushService({
      notificationCenter,
      createBackgroundScheduler,
      store: clientPlatform.cacheStore,
      listPendingEnvelopeIds: () => listPendingEnvelopeIds(clientPlatform.secureStore),
    }),
    system: systemService,
    keyboard: keyboardService,
  };
}
