import { useAccount, usePendingEnvelopeIds } from '@ebbkey/client/react';
import { Building2, KeyRound, Mail, Settings, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { Logo } from '../components/Logo';
import { NewItemLink } from '../components/NewItemLink';
import text from '../styles/text.module.css';
import styles from './Navigation.module.css';
import { useResponseNotifications } from './use-response-notifications';

/** A rail on a desktop, and a tab bar on a phone. */
export function Navigation(): ReactNode {
  const { user, organisation } = useAccount();
  const pendingEnvelopeIds = usePendingEnvelopeIds();
  useResponseNotifications(pendingEnvelopeIds);

  return (
    <nav className={styles.navigation} aria-label="Main">
      <div className={styles.railHeader}>
        <p className={styles.wordmark}>
          <Logo size={28} />
          ebbkey
        </p>
        <NewItemLink to="/secrets/new">New secret</NewItemLink>
      </div>
      <NavigationLink to="/secrets" icon={KeyRound} name="Secrets" />
      <NavigationLink
        to="/envelopes"
        icon={Mail}
        name="Envelopes"
        pendingCount={pendingEnvelopeIds?.length}
      />
      <NavigationLink to="/organisation" icon={Building2} name="Organisation" />
      <NavigationLink to="/settings" icon={Settings} name="Settings" />
      <p className={styles.railFooter}>
        <span>{user.email}</span>
        <span className={text.muted}>{organisation?.name ?? 'Personal account'}</span>
      </p>
    </nav>
  );
}

interface NavigationLinkProps {
  to: string;
  icon: LucideIcon;
  name: string;
  pendingCount?: number;
}

function NavigationLink({
  to,
  icon: Icon,
  name,
  pendingCount = 0,
}: NavigationLinkProps): ReactNode {
  return (
    <NavLink className={styles.link} to={to}>
      <Icon size={22} />
      {name}
      {pendingCount > 0 && (
        <span className={styles.badge}>
          {pendingCount} <span className={text.visuallyHidden}>pending</span>
        </span>
      )}
    </NavLink>
  );
}
