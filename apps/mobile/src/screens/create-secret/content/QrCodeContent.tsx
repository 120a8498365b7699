import { QR_NOT_FOUND_MESSAGE, UserFacingError } from '@ebbkey/client';
import { useAction } from '@ebbkey/client/react';
import { formatFileSize } from '@ebbkey/shared';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Image from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { SECRET_TYPE_ICONS } from '../../../components/secret-type-icons';
import { useServices } from '../../../services-context';
import { useFormNavigation, useSecretFormContext } from '../form-context';
import { AttachmentCard, SourceTiles } from './AttachmentViews';
import { ContentFrame } from './ContentFrame';

export function QrCodeContent(): ReactNode {
  const navigation = useFormNavigation();
  const { qrCodes, system } = useServices();
  const { values, updateValues, errors } = useSecretFormContext();
  const { runAction, isPending, errorMessage } = useAction();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function openScanner(): Promise<void> {
    const isGranted = await qrCodes.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    if (isGranted) navigation.navigate('ScanQrCode');
  }

  async function importImage(): Promise<void> {
    const result = await qrCodes.importImage();
    if (result.status === 'not_found') throw new UserFacingError(QR_NOT_FOUND_MESSAGE);
    if (result.status === 'decoded') updateValues({ qrBytes: result.bytes });
  }

  if (values.qrBytes !== null) {
    return (
      <ContentFrame
        error={errors.content}
        action={{ label: 'Replace code', onPress: () => updateValues({ qrBytes: null }) }}
      >
        <AttachmentCard
          icon={SECRET_TYPE_ICONS.qr}
          title="QR code added"
          detail={`${formatFileSize(values.qrBytes.length)}. The recipient gets a code to scan.`}
          isInvalid={errors.content !== undefined}
        />
      </ContentFrame>
    );
  }

  return (
    <ContentFrame error={errorMessage ?? errors.content}>
      <SourceTiles
        sources={[
          { label: 'Scan code', icon: ScanLine, onPress: () => runAction(openScanner) },
          { label: 'Import image', icon: Image, onPress: () => runAction(importImage) },
        ]}
        isPending={isPending}
      />
      {isCameraDenied && (
        <Banner
          icon={CameraOff}
          color="warning"
          title="Camera access is off"
          detail="Import an image of the code from your photos, or allow the camera in Settings."
          action={{ label: 'Open Settings', onPress: () => runAction(system.openAppSettings) }}
        />
      )}
    </ContentFrame>
  );
}
