import { canEditItem, CONFIRMATIONS, summarizeTemplate } from '@ebbkey/client';
import { useAccount, useSession } from '@ebbkey/client/react';
import { LayoutTemplate } from 'lucide-react';
import type { ReactNode } from 'react';
import { ItemRow } from '../../components/Section';
import { DeleteItemButton, EditItemLink } from './ItemButtons';
import { SettingsList } from './SettingsList';

export function TemplateList(): ReactNode {
  const { account } = useSession();
  const { user, templates } = useAccount();
  return (
    <SettingsList
      icon={LayoutTemplate}
      emptyTitle="No templates yet"
      description="Save the settings that you use often, and apply them in one click."
      addLabel="New template"
      rows={templates.map((template) => (
        <ItemRow
          key={template.id}
          title={template.name}
          badge={template.isShared ? 'Shared' : null}
          description={summarizeTemplate(template)}
        >
          {canEditItem(user, template) && (
            <>
              <EditItemLink id={template.id} name={template.name} />
              <DeleteItemButton
                aria-label={`Delete ${template.name}`}
                confirmation={CONFIRMATIONS.deleteTemplate}
                onConfirm={() => account.deleteTemplate(template.id)}
              />
            </>
          )}
        </ItemRow>
      ))}
    />
  );
}
