import type { ReactNode } from 'react';
import { NavLink, Outlet } from 'react-router';
import { Page } from '../../components/Page';
import styles from './SettingsPage.module.css';

export function SettingsPage(): ReactNode {
  return (
    <Page title="Settings">
      <nav className={styles.tabs} aria-label="Settings">
        <NavLink to="." end>
          General
        </NavLink>
        <NavLink to="templates">Templates</NavLink>
        <NavLink to="labels">Labels</NavLink>
        <NavLink to="security-keys">Security keys</NavLink>
      </nav>
      <Outlet />
    </Page>
  );
}
