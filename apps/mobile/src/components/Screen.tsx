import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppBar } from './AppBar';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFrame, useIsTabScreen, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends Omit<ScreenFrameProps, 'header'> {
  title: ReactNode;
  /** Buttons at the end of the app bar. */
  actions?: ReactNode;
}

/** A signed-in screen: the app bar, with Back unless it is a tab, and the offline banner. */
export function Screen({ title, actions, ...frameProps }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const onBack = useIsTabScreen() ? undefined : () => navigation.goBack();
  return (
    <ScreenFrame
      {...frameProps}
      header={
        <>
          <AppBar title={title} onBack={onBack} actions={actions} />
          <OfflineBanner />
        </>
      }
    />
  );
}
