import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../services';

export const clipboardService: ClipboardService = {
  copyText(text) {
    Clipboard.setString(text);
    return Promise.resolve();
  },
};
