import { canEditItem, summarizeTemplate } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';
import { ItemListScreen } from './ItemListScreen';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactNode {
  const { user, templates } = useAccount();
  const openEditor = (templateId: string | null): void =>
    navigation.navigate('TemplateEditor', { templateId });
  return (
    <ItemListScreen
      title="Templates"
      icon={LayoutTemplate}
      explanation="Save the settings that you use often, and apply them with one tap."
      addLabel="New template"
      onAdd={() => openEditor(null)}
    >
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.name}
          detail={summarizeTemplate(template)}
          value={template.isShared ? 'Shared' : undefined}
          onPress={canEditItem(user, template) ? () => openEditor(template.id) : undefined}
        />
      ))}
    </ItemListScreen>
  );
}
