import { isAdmin } from '@ebbkey/client';
import { useAccount } from '@ebbkey/client/react';
import type { ReactNode } from 'react';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Section } from '../../components/Section';

interface SharedCheckboxProps {
  isShared: boolean;
  onChange: (isShared: boolean) => void;
}

/** Lets an admin give a new item to the organisation. It renders nothing for other users. */
export function SharedCheckbox({ isShared, onChange }: SharedCheckboxProps): ReactNode {
  const { user } = useAccount();
  if (!isAdmin(user)) return null;
  return (
    <Section label="Organisation" hasRows>
      <CheckboxRow
        title="Share with all members"
        detail="Only admins can change a shared item."
        isChecked={isShared}
        onChange={onChange}
      />
    </Section>
  );
}
