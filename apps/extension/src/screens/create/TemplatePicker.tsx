import { summarizeTemplateValues } from '@ebbkey/client';
import { useAccount, useSession, type SecretForm } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chips';
import { FieldMessage } from '../../components/Field';

export function TemplatePicker({ form }: { form: SecretForm }): ReactNode {
  const { templates } = useAccount();
  const { getNowMs } = useSession();
  return (
    <ChipGroup
      legend="Template"
      message={<FieldMessage hint={summarizeTemplateValues(form.values, getNowMs())} />}
    >
      {[null, ...templates].map((template) => (
        <Chip
          key={template?.id ?? 'default'}
          type="radio"
          name="template"
          checked={form.values.templateId === (template?.id ?? null)}
          onChange={() => form.applyTemplate(template)}
        >
          {template?.name ?? 'Default'}
        </Chip>
      ))}
    </ChipGroup>
  );
}
