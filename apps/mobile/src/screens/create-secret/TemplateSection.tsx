import { useAccount } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { Section } from '../../components/Section';
import { formatItemName } from '../../components/settings-fields/item-name';
import { useSecretFormContext } from './form-context';

export function TemplateSection(): ReactNode {
  const { templates } = useAccount();
  const { values, applyTemplate } = useSecretFormContext();
  if (templates.length === 0) return null;
  return (
    <Section label="Template">
      <ChipGroup>
        <Chip
          label="None"
          isSelected={values.templateId === null}
          onPress={() => {
            // With no template to undo, the defaults would only overwrite the user's own settings.
            if (values.templateId !== null) applyTemplate(null);
          }}
        />
        {templates.map((template) => (
          <Chip
            key={template.id}
            label={formatItemName(template)}
            isSelected={values.templateId === template.id}
            onPress={() => applyTemplate(template)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
