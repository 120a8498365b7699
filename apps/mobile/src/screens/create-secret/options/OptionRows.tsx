import { listProtectionNames } from '@ebbkey/client';
import { splitIpList } from '@ebbkey/shared';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useLabels } from '../../../components/use-labels';
import { useFormNavigation, useSecretFormContext } from '../form-context';
import { findOptionError, OPTION_NAMES, type OptionName } from './option-errors';

export function OptionRows(): ReactNode {
  const navigation = useFormNavigation();
  const { values, errors } = useSecretFormContext();
  const labelNames = useLabels(values.labelIds).map(({ name }) => name);

  const rows: Record<OptionName, { title: string; value: string }> = {
    Protection: {
      title: 'Protection',
      value: listProtectionNames(values.protections).join(', ') || 'None',
    },
    IpAllow: {
      title: 'Allowed IP addresses',
      value: splitIpList(values.ipAllowText).join(', ') || 'Any',
    },
    TitleAndLabels: {
      title: 'Title and labels',
      value: [values.title.trim(), ...labelNames].filter(Boolean).join(', ') || 'None',
    },
  };

  return OPTION_NAMES.map((optionName) => (
    <ListRow
      key={optionName}
      {...rows[optionName]}
      detail={findOptionError(errors, optionName)}
      detailColor="danger"
      onPress={() => navigation.navigate(optionName)}
    />
  ));
}
