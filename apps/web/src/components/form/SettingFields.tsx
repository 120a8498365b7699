// Fields that the secret, template and envelope forms have in common.
import {
  HOURLY_EXPIRY_PRESETS,
  listExpiryOptions,
  PROTECTION_HINTS,
  PROTECTION_NAMES,
  PROTECTIONS,
} from '@ebbkey/client';
import type { Label, Protections } from '@ebbkey/shared';
import { Fragment, useState, type ReactNode } from 'react';
import { LabelName } from '../Labels';
import { CheckboxRow } from './CheckboxRow';
import { CheckboxChips, RadioChips } from './Chips';
import { FieldGroup, TextField } from './Field';

interface SettingProps<Value> {
  value: Value;
  error?: string;
  isLabelHidden?: boolean;
  onChange: (value: Value) => void;
}

/** A duration in seconds that is a whole number of hours. */
export function DurationField(props: SettingProps<number> & { label: string }): ReactNode {
  // The initial value may be a policy's limit rather than a preset, and must stay selectable.
  const [options] = useState(() => listExpiryOptions(HOURLY_EXPIRY_PRESETS, props.value));
  return (
    <RadioChips
      {...props}
      options={options.map(({ seconds, name }) => ({ value: seconds, name }))}
    />
  );
}

export function MaxOpensField(props: SettingProps<string> & { hint?: string }): ReactNode {
  return <TextField {...props} label="Maximum opens" inputMode="numeric" />;
}

export function IpAllowField(props: SettingProps<string>): ReactNode {
  return (
    <TextField
      {...props}
      label="Allowed IP addresses"
      hint="Addresses or ranges such as 10.0.0.0/8, one per line. Leave it empty to allow any."
      isMultiline
      isVerbatim
    />
  );
}

interface ProtectionsFieldProps extends SettingProps<Protections> {
  /** The field to show under each protection while it is turned on. */
  inputs?: Record<keyof Protections, ReactNode>;
}

export function ProtectionsField(props: ProtectionsFieldProps): ReactNode {
  const { value, onChange, inputs, ...groupProps } = props;
  return (
    <FieldGroup {...groupProps} label="Protection">
      {PROTECTIONS.map((protection) => (
        <Fragment key={protection}>
          <CheckboxRow
            label={PROTECTION_NAMES[protection]}
            hint={PROTECTION_HINTS[protection]}
            isChecked={value[protection]}
            onChange={(isChecked) => onChange({ ...value, [protection]: isChecked })}
          />
          {value[protection] && inputs?.[protection]}
        </Fragment>
      ))}
    </FieldGroup>
  );
}

export function LabelsField(props: SettingProps<string[]> & { labels: Label[] }): ReactNode {
  const { labels, value, onChange } = props;
  if (labels.length === 0) return null;
  const options = labels.map(({ id, name, color }) => ({
    value: id,
    name: <LabelName name={name} color={color} />,
  }));
  return <CheckboxChips label="Labels" options={options} values={value} onChange={onChange} />;
}
