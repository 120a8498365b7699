import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { NewItemLink } from '../../components/NewItemLink';
import { RequireAccount } from '../../components/RequireAccount';
import text from '../../styles/text.module.css';
import styles from './SettingsPage.module.css';

interface SettingsListProps {
  icon: LucideIcon;
  emptyTitle: string;
  description: string;
  /** The label of the link to the child route `new`. */
  addLabel: string;
  rows: ReactNode[];
}

/** The layout that templates, labels and security keys share. */
export function SettingsList(props: SettingsListProps): ReactNode {
  const { icon, emptyTitle, description, addLabel, rows } = props;
  const addLink = (
    <NewItemLink to="new" variant="secondary" isCompact={rows.length > 0}>
      {addLabel}
    </NewItemLink>
  );

  return (
    <RequireAccount>
      {rows.length === 0 ? (
        <EmptyState icon={icon} title={emptyTitle} description={description}>
          {addLink}
        </EmptyState>
      ) : (
        <div>
          <div className={styles.listHeader}>
            <p className={text.caption}>{description}</p>
            {addLink}
          </div>
          <ul>{rows}</ul>
        </div>
      )}
    </RequireAccount>
  );
}
