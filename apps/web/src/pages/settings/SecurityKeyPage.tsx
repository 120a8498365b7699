import { useSecurityKeyForm } from '@ebbkey/client/react';
import { Usb } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { registerSecurityKey } from '../../browser/security-keys';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EditorForm } from './EditorForm';

const LIST_PATH = '/settings/security-keys';

export function SecurityKeyPage(): ReactNode {
  const navigate = useNavigate();
  const form = useSecurityKeyForm(
    registerSecurityKey,
    () => void navigate(LIST_PATH, { replace: true }),
  );
  return (
    <Page title="Add a security key" backTo={LIST_PATH}>
      <EditorForm form={form} isNew submitLabel="Add key">
        <Notice icon={Usb} title="Have the key ready">
          Your browser will ask you to insert or touch it.
        </Notice>
      </EditorForm>
    </Page>
  );
}
