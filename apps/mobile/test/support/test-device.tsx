import { createTestPlatform } from '@ebbkey/test/support/client-platform';
import { View } from 'react-native';
import { createFakePush } from '../../dev/fake-push';
import { createFakeProviders } from '../../dev/fakeAuth';
import type { DatePickerProps, QrScannerProps, Services } from '../../src/services';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A test drives it with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
function DatePicker(pickerProps: DatePickerProps) {
  return pickerProps.isOpen && <View testID="date-picker" {...pickerProps} />;
}

/** A test drives it with `fireEvent(screen.getByTestId('scanner'), 'scan', bytes)`. */
function Scanner(scannerProps: QrScannerProps) {
  return <View testID="scanner" {...scannerProps} />;
}

/** One phone's storage and mocked services. Rendering the app on it again simulates a restart. */
export function createTestDevice(instanceUrl: string, accountName = 'dev') {
  const platform = createTestPlatform(instanceUrl);
  const push = createFakePush(platform.cacheStore);
  const services: Services = {
    platform,
    signIn: { ...createFakeProviders(accountName), browser: jest.fn().mockResolvedValue(null) },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    shareSheet: { shareText: jest.fn().mockResolvedValue(true) },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      saveFile: jest.fn().mockResolvedValue(true),
    },
    qrCodes: {
      importImage: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      Scanner,
    },
    DatePicker,
    securityKeys: {
      supportsInstance: jest.fn().mockReturnValue(true),
      createCredential: jest.fn().mockResolvedValue(null),
    },
    push: push.service,
    system: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
      openKeyboardSettings: jest.fn().mockResolvedValue(undefined),
    },
    keyboard: {
      shareSession: jest.fn().mockResolvedValue(undefined),
      clearSession: jest.fn().mockResolvedValue(undefined),
    },
  };
  return { services, platform, push };
}
