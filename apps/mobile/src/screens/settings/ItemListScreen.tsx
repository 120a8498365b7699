import { useIsOffline } from '@ebbkey/client/react';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { IconComponent } from '../../components/Icon';
import { RequireAccount } from '../../components/RequireAccount';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';

interface ItemListScreenProps {
  title: string;
  icon: IconComponent;
  /** Says what the items are for, while there are none. */
  explanation: string;
  addLabel: string;
  onAdd: () => void;
  /** One row per item. */
  children: ReactNode[];
}

/** The frame of the lists of templates, labels and security keys. */
export function ItemListScreen({
  title,
  icon,
  explanation,
  addLabel,
  onAdd,
  children,
}: ItemListScreenProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Screen
      title={title}
      footer={<Button label={addLabel} icon={Plus} isDisabled={isOffline} onPress={onAdd} />}
    >
      <RequireAccount>
        {children.length > 0 ? (
          children
        ) : (
          <EmptyState icon={icon} title={`No ${title.toLowerCase()} yet`} detail={explanation} />
        )}
      </RequireAccount>
    </Screen>
  );
}
