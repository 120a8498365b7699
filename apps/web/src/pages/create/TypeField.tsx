import { SECRET_TYPE_NAMES, SECRET_TYPES, type SecretType } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { RadioChips } from '../../components/form/Chips';
import { SECRET_TYPE_ICONS } from '../../components/secret-type-icons';

const OPTIONS = SECRET_TYPES.map((type) => {
  const Icon = SECRET_TYPE_ICONS[type];
  return {
    value: type,
    name: (
      <>
        <Icon size={16} />
        {SECRET_TYPE_NAMES[type]}
      </>
    ),
  };
});

interface TypeFieldProps {
  value: SecretType;
  onChange: (type: SecretType) => void;
}

export function TypeField(props: TypeFieldProps): ReactNode {
  return <RadioChips {...props} label="Type" options={OPTIONS} />;
}
