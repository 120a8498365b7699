import { Linking, Platform } from 'react-native';
import type { SystemService } from '../services';

export const systemService: SystemService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS lists an app's keyboards on the app's own settings page.
  openKeyboardSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.INPUT_METHOD_SETTINGS')
      : Linking.openSettings(),
};
