import {
  CONFIRMATIONS,
  listContentFields,
  toContentFile,
  type ContentFile,
  type OpenedSecret,
} from '@ebbkey/client';
import { useAction } from '@ebbkey/client/react';
import { formatCount, formatFileSize } from '@ebbkey/shared';
import Download from 'lucide-react-native/icons/download';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { IconTile } from '../../components/Icon';
import { LeaveGuard } from '../../components/LeaveGuard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services-context';
import { ResponseField } from './ResponseField';

export function ResponseView({ response }: { response: OpenedSecret }): ReactNode {
  const { content, remainingOpens } = response;
  const navigation = useAppNavigation();
  const [isExported, setIsExported] = useState(false);
  const markExported = (): void => setIsExported(true);

  return (
    <Screen title="Response" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      {listContentFields(content).map((field, index) => (
        <ResponseField key={index} field={field} onCopied={markExported} />
      ))}
      {'bytes' in content && <ResponseFile file={toContentFile(content)} onSaved={markExported} />}
      <Section>
        {remainingOpens === 0 ? (
          <Banner
            icon={Flame}
            color="warning"
            title="This response is gone"
            detail="It now exists only on this screen. Keep what you need before you leave."
          />
        ) : (
          <Banner
            icon={Repeat}
            title={`${formatCount(remainingOpens, 'open')} left`}
            detail="You can view it again from its envelope."
          />
        )}
      </Section>
      <LeaveGuard
        isActive={remainingOpens === 0 && !isExported}
        texts={CONFIRMATIONS.leaveResponse}
      />
    </Screen>
  );
}

function ResponseFile({ file, onSaved }: { file: ContentFile; onSaved: () => void }): ReactNode {
  const { files } = useServices();
  const { runAction, isPending, errorMessage } = useAction();

  async function saveFile(): Promise<void> {
    if (!(await files.saveFile(file.fileName, file.bytes))) return;
    showToast({ title: 'File saved' });
    onSaved();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={SECRET_TYPE_ICONS.file} />}
        title={file.fileName}
        detail={formatFileSize(file.bytes.length)}
      />
      <Section>
        <ErrorText message={errorMessage} />
        <Button
          label="Save"
          variant="secondary"
          icon={Download}
          isPending={isPending}
          onPress={() => runAction(saveFile)}
        />
      </Section>
    </>
  );
}
