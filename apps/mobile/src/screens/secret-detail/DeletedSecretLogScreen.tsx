import { formatShortId } from '@ebbkey/client';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { AccessLog } from './AccessLog';
import { DeletedBanner } from './StateBanners';

export function DeletedSecretLogScreen({ route }: ScreenProps<'DeletedSecretLog'>): ReactNode {
  const { secretId } = route.params;
  return (
    <Screen title={`Secret · ${formatShortId(secretId)}`} isScrollable={false}>
      <AccessLog secretId={secretId}>
        <DeletedBanner />
      </AccessLog>
    </Screen>
  );
}
