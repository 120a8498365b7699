import { canEditItem } from '@ebbkey/client';
import { useAccount, useLabelForm } from '@ebbkey/client/react';
import { LABEL_COLORS, type Label } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { RadioChips } from '../../components/form/Chips';
import { LabelName } from '../../components/Labels';
import { Page } from '../../components/Page';
import { RequireAccount } from '../../components/RequireAccount';
import { NotFoundPage } from '../../shell/ErrorPages';
import { EditorForm } from './EditorForm';

const LIST_PATH = '/settings/labels';

const COLOR_OPTIONS = Object.entries(LABEL_COLORS).map(([name, color]) => ({
  value: color,
  name: <LabelName name={name} color={color} />,
}));

export function LabelPage(): ReactNode {
  const { id } = useParams();
  const { user, labels, isLoaded } = useAccount();
  const label = labels.find((item) => item.id === id && canEditItem(user, item)) ?? null;

  if (isLoaded && id !== undefined && label === null) return <NotFoundPage />;
  return (
    <Page title={id === undefined ? 'New label' : 'Edit label'} backTo={LIST_PATH}>
      <RequireAccount>
        <LabelForm key={id} label={label} />
      </RequireAccount>
    </Page>
  );
}

function LabelForm({ label }: { label: Label | null }): ReactNode {
  const navigate = useNavigate();
  const form = useLabelForm(label, () => void navigate(LIST_PATH, { replace: true }));
  return (
    <EditorForm form={form} isNew={label === null} submitLabel="Save label">
      <RadioChips
        label="Colour"
        options={COLOR_OPTIONS}
        value={form.values.color}
        onChange={(color) => form.updateValues({ color })}
      />
    </EditorForm>
  );
}
