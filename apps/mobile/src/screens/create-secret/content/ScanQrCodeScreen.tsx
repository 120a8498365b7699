import type { Bytes } from '@ebbkey/client';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/StateViews';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services-context';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../../theme';
import { useFormNavigation, useSecretFormContext } from '../form-context';

const TITLE = 'Scan a QR code';

export function ScanQrCodeScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useFormNavigation();
  const { Scanner } = useServices().qrCodes;
  const { updateValues } = useSecretFormContext();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function acceptCode(qrBytes: Bytes): void {
    // The scanner keeps reporting while this screen closes.
    if (!navigation.isFocused()) return;
    updateValues({ qrBytes });
    navigation.goBack();
  }

  if (hasCameraFailed) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={CameraOff}
          title="The camera isn’t available"
          detail="Import an image of the code instead."
          action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false}>
      <View style={styles.camera}>
        <Scanner
          style={StyleSheet.absoluteFill}
          onScan={acceptCode}
          onError={() => setHasCameraFailed(true)}
        />
        <View style={styles.viewfinder} />
      </View>
      <Text color="textMuted" isCentered style={styles.hint}>
        Hold the code inside the frame.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandBackground,
  },
  viewfinder: {
    width: 224,
    height: 224,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: CORNER_RADIUS,
  },
  hint: { padding: SPACING.xl },
}));
