import { CONFIRMATIONS } from '@ebbkey/client';
import { useAccount, useLabelForm, useSession } from '@ebbkey/client/react';
import { LABEL_COLORS } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { ConfirmButton } from '../../components/ConfirmAction';
import { FormScreen } from '../../components/FormScreen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { NavigateBack } from '../../navigation/NavigateBack';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/use-close-screen';
import { SharedCheckbox } from './SharedCheckbox';

export function LabelEditorScreen({ route }: ScreenProps<'LabelEditor'>): ReactNode {
  const closeScreen = useCloseScreen();
  const { labelId } = route.params;
  const { deleteLabel } = useSession().account;
  const label = useAccount().labels.find(({ id }) => id === labelId) ?? null;
  const form = useLabelForm(label, closeScreen);
  const { values, errors, updateValues } = form;

  if (labelId !== null && label === null) return <NavigateBack />;
  return (
    <FormScreen
      title={label ? 'Edit label' : 'New label'}
      form={form}
      submitLabel="Save"
      secondaryAction={
        label && (
          <ConfirmButton
            label="Delete"
            texts={CONFIRMATIONS.deleteLabel}
            onConfirm={() => deleteLabel(label.id)}
          />
        )
      }
    >
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => updateValues({ name })}
      />
      <Section label="Colour">
        <ChipGroup>
          {Object.entries(LABEL_COLORS).map(([colorName, color]) => (
            <Chip
              key={color}
              label={colorName}
              swatchColor={color}
              isSelected={color === values.color}
              onPress={() => updateValues({ color })}
            />
          ))}
        </ChipGroup>
      </Section>
      {label === null && (
        <SharedCheckbox
          isShared={values.isShared}
          onChange={(isShared) => updateValues({ isShared })}
        />
      )}
    </FormScreen>
  );
}
