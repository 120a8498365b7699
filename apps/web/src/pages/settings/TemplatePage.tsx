import { canEditItem } from '@ebbkey/client';
import { useAccount, useTemplateForm } from '@ebbkey/client/react';
import type { Template } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { FieldRow } from '../../components/form/Field';
import {
  DurationField,
  IpAllowField,
  LabelsField,
  MaxOpensField,
  ProtectionsField,
} from '../../components/form/SettingFields';
import { Page } from '../../components/Page';
import { RequireAccount } from '../../components/RequireAccount';
import { NotFoundPage } from '../../shell/ErrorPages';
import { EditorForm } from './EditorForm';

const LIST_PATH = '/settings/templates';

export function TemplatePage(): ReactNode {
  const { id } = useParams();
  const { user, templates, isLoaded } = useAccount();
  const template = templates.find((item) => item.id === id && canEditItem(user, item)) ?? null;

  if (isLoaded && id !== undefined && template === null) return <NotFoundPage />;
  return (
    <Page title={id === undefined ? 'New template' : 'Edit template'} backTo={LIST_PATH}>
      <RequireAccount>
        <TemplateForm key={id} template={template} />
      </RequireAccount>
    </Page>
  );
}

function TemplateForm({ template }: { template: Template | null }): ReactNode {
  const navigate = useNavigate();
  const { labels } = useAccount();
  const form = useTemplateForm(template, () => void navigate(LIST_PATH, { replace: true }));
  const { values, errors, updateValues } = form;

  return (
    <EditorForm form={form} isNew={template === null} submitLabel="Save template">
      <FieldRow>
        <DurationField
          label="Expires after"
          value={values.expirySeconds}
          error={errors.expiry}
          onChange={(expirySeconds) => updateValues({ expirySeconds })}
        />
        <MaxOpensField
          value={values.maxOpensText}
          error={errors.maxOpens}
          onChange={(maxOpensText) => updateValues({ maxOpensText })}
        />
      </FieldRow>
      <ProtectionsField
        value={values.protections}
        error={errors.protections}
        onChange={(protections) => updateValues({ protections })}
      />
      <IpAllowField
        value={values.ipAllowText}
        error={errors.ipAllow}
        onChange={(ipAllowText) => updateValues({ ipAllowText })}
      />
      <LabelsField
        labels={labels}
        value={values.labelIds}
        onChange={(labelIds) => updateValues({ labelIds })}
      />
    </EditorForm>
  );
}
