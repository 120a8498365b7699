import Share from 'react-native-share';
import type { ShareSheetService } from '../services';

export const shareSheetService: ShareSheetService = {
  async shareText(text) {
    const { success } = await Share.open({ message: text, failOnCancel: false });
    return success;
  },
};
