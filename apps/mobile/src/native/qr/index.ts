import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { QrCodeService } from '../../services';
import { AndroidQrScanner } from './AndroidQrScanner';
import { importQrImage } from './import-image';
import { IosQrScanner } from './IosQrScanner';

export const qrCodeService: QrCodeService = {
  importImage: importQrImage,
  requestCameraPermission: () => VisionCamera.requestCameraPermission(),
  Scanner: Platform.OS === 'ios' ? IosQrScanner : AndroidQrScanner,
};
