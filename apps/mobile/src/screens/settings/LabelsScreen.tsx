import { canEditItem, LABELS_EXPLANATION } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ColorSwatch } from '../../components/LabelTags';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';
import { ItemListScreen } from './ItemListScreen';

export function LabelsScreen({ navigation }: ScreenProps<'Labels'>): ReactNode {
  const { user, labels } = useAccount();
  const openEditor = (labelId: string | null): void =>
    navigation.navigate('LabelEditor', { labelId });
  return (
    <ItemListScreen
      title="Labels"
      icon={Tag}
      explanation={LABELS_EXPLANATION}
      addLabel="New label"
      onAdd={() => openEditor(null)}
    >
      {labels.map((label) => (
        <ListRow
          key={label.id}
          title={label.name}
          leading={<ColorSwatch color={label.color} />}
          value={label.isShared ? 'Shared' : undefined}
          onPress={canEditItem(user, label) ? () => openEditor(label.id) : undefined}
        />
      ))}
    </ItemListScreen>
  );
}
