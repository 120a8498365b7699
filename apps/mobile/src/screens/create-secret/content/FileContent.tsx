import { useAction } from '@ebbkey/client/react';
import { formatFileSize, sanitizeFileName } from '@ebbkey/shared';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { SECRET_TYPE_ICONS } from '../../../components/secret-type-icons';
import { useServices } from '../../../services-context';
import { useSecretFormContext } from '../form-context';
import { AttachmentCard, SourceTiles } from './AttachmentViews';
import { ContentFrame } from './ContentFrame';

export function FileContent(): ReactNode {
  const { files } = useServices();
  const { values, updateValues, errors } = useSecretFormContext();
  const { runAction, isPending, errorMessage } = useAction();
  const { file } = values;

  function pickFile(): void {
    runAction(async () => {
      const pickedFile = await files.pickFile();
      if (pickedFile !== null) updateValues({ file: pickedFile });
    });
  }

  return (
    <ContentFrame
      error={errorMessage ?? errors.content}
      action={file && { label: 'Replace file', onPress: pickFile }}
    >
      {file === null ? (
        <SourceTiles
          sources={[{ label: 'Choose file', icon: FileUp, onPress: pickFile }]}
          isPending={isPending}
        />
      ) : (
        <AttachmentCard
          icon={SECRET_TYPE_ICONS.file}
          title={sanitizeFileName(file.fileName)}
          detail={formatFileSize(file.sizeBytes)}
          isInvalid={errors.content !== undefined}
        />
      )}
    </ContentFrame>
  );
}
