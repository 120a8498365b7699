import type { KeyboardService } from '../../services';
import NativeKeyboardSession from './NativeKeyboardSession';

export const keyboardService: KeyboardService = {
  shareSession: ({ instanceUrl, sessionToken }) =>
    NativeKeyboardSession.storeSession(instanceUrl, sessionToken),
  clearSession: () => NativeKeyboardSession.deleteSession(),
};
