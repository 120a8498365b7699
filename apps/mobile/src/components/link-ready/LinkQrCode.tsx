import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { FIXED_COLORS, SPACING } from '../../theme';
import { FadeInView } from '../FadeInView';

const MAX_SIZE = 232;
/** On a short screen the whole code must fit between the heading and the buttons. */
const MAX_HEIGHT_FRACTION = 0.32;

export function useQrCodeSize(): number {
  return Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * MAX_HEIGHT_FRACTION));
}

export function LinkQrCode({ link }: { link: string }): ReactNode {
  const size = useQrCodeSize();
  return (
    <FadeInView accessible role="img" aria-label="QR code of the link">
      <QRCode
        value={link}
        size={size}
        quietZone={SPACING.lg}
        color={FIXED_COLORS.qrForeground}
        backgroundColor={FIXED_COLORS.qrBackground}
      />
    </FadeInView>
  );
}
