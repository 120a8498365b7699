import { canEditItem, CONFIRMATIONS, LABELS_EXPLANATION } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import { Tag } from 'lucide-react';
import type { ReactNode } from 'react';
import { LabelName } from '../../components/Labels';
import { ItemRow } from '../../components/Section';
import { DeleteItemButton, EditItemLink } from './ItemButtons';
import { SettingsList } from './SettingsList';

export function LabelList(): ReactNode {
  const { account } = useSession();
  const { user, labels } = useAccount();
  return (
    <SettingsList
      icon={Tag}
      emptyTitle="No labels yet"
      description={LABELS_EXPLANATION}
      addLabel="New label"
      rows={labels.map((label) => (
        <ItemRow
          key={label.id}
          title={<LabelName name={label.name} color={label.color} />}
          badge={label.isShared ? 'Shared' : null}
        >
          {canEditItem(user, label) && (
            <>
              <EditItemLink id={label.id} name={label.name} />
              <DeleteItemButton
                aria-label={`Delete ${label.name}`}
                confirmation={CONFIRMATIONS.deleteLabel}
                onConfirm={() => account.deleteLabel(label.id)}
              />
            </>
          )}
        </ItemRow>
      ))}
    />
  );
}
