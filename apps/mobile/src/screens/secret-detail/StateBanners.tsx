import {
  explainSecretState,
  getSecretState,
  SECRET_STATE_TEXTS,
  isDestroyed,
} from '@ebbkey/client';
import { useClockValue, useSession } from '@ebbkey/client/react';
import type { Secret, SecretState } from '@ebbkey/shared';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { IconComponent } from '../../components/Icon';

const STATE_ICONS: Record<SecretState, IconComponent> = {
  active: Link,
  locked: Lock,
  exhausted: Flame,
  expired: Clock,
};

const ACTIVE_EXPLANATION = {
  title: SECRET_STATE_TEXTS.active.name,
  detail: 'The link works. You can lock it at any time.',
};

export function SecretStateBanner({ secret }: { secret: Secret }): ReactNode {
  const { getNowMs } = useSession();
  const state = useClockValue((nowMs) => getSecretState(secret, nowMs));
  return (
    <Banner
      {...(explainSecretState(secret, getNowMs()) ?? ACTIVE_EXPLANATION)}
      icon={STATE_ICONS[state]}
      color={isDestroyed(state) ? 'text' : SECRET_STATE_TEXTS[state].color}
    />
  );
}

export function DeletedBanner(): ReactNode {
  return (
    <Banner
      icon={Trash}
      title="Deleted"
      detail="Its content and settings are gone. The log is kept for 30 days after deletion."
    />
  );
}
