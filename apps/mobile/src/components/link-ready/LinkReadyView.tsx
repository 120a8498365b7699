import type { ConfirmationTexts } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandTheme, SCREEN_PADDING, SPACING } from '../../theme';
import { FadeInView } from '../FadeInView';
import { LeaveGuard } from '../LeaveGuard';
import { Logo } from '../Logo';
import { ScreenFrame } from '../ScreenFrame';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useAnnouncement } from '../use-announcement';
import { LinkActions } from './LinkActions';
import { LinkBox, PinBox } from './LinkBoxes';
import { LinkQrCode, useQrCodeSize } from './LinkQrCode';
import { useLinkSharing } from './use-link-sharing';

interface LinkReadyViewProps {
  title: string;
  /** The settings in one line: "One-time · 1 day · PIN". */
  summary: string;
  link: string;
  note: string;
  pin?: string | null;
  /** For a link that is shown once: the question asked on leaving before it has been shared. */
  leaveTexts?: ConfirmationTexts;
  onDone: () => void;
}

/** A whole screen that presents a new secret's or envelope's link. */
export function LinkReadyView({
  title,
  summary,
  link,
  note,
  pin = null,
  leaveTexts,
  onDone,
}: LinkReadyViewProps): ReactNode {
  const sharing = useLinkSharing(link);
  const qrCodeSize = useQrCodeSize();
  useAnnouncement(title);

  return (
    <BrandTheme>
      <ScreenFrame
        header={
          <View style={styles.header}>
            <TextButton label="Done" variant="bodyStrong" color="text" onPress={onDone} />
          </View>
        }
        footer={<LinkActions sharing={sharing} />}
      >
        <FadeInView style={styles.content}>
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text variant="sectionLabel" color="textMuted" isCentered>
            {summary}
          </Text>
          <View style={[styles.figure, { maxHeight: qrCodeSize }]}>
            {sharing.isQrCodeShown ? <LinkQrCode link={link} /> : <Logo />}
          </View>
          <LinkBox link={link} sharing={sharing} />
          {pin !== null && <PinBox pin={pin} />}
          <Text variant="caption" color="textMuted" isCentered>
            {note}
          </Text>
        </FadeInView>
      </ScreenFrame>
      {leaveTexts && <LeaveGuard isActive={!sharing.isShared} texts={leaveTexts} />}
    </BrandTheme>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.md,
  },
});
