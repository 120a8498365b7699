import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { BrandPage } from '../components/BrandPage';
import { Button, ButtonLink } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

const FAILURE_TITLE = 'This page couldn’t be shown';
const FAILURE_ADVICE = 'Check your connection, then reload. Your secrets aren’t affected.';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There’s nothing at this address"
        description="It may be mistyped, or what was here has been deleted."
      >
        <ButtonLink to="/secrets">Go to Secrets</ButtonLink>
      </EmptyState>
    </Page>
  );
}

/** Replaces one page, and leaves the navigation usable. */
export function RouteErrorPage(): ReactNode {
  return (
    <Page title="Something went wrong">
      <EmptyState icon={TriangleAlert} title={FAILURE_TITLE} description={FAILURE_ADVICE}>
        <Button onClick={() => location.reload()}>Reload</Button>
      </EmptyState>
    </Page>
  );
}

export function AppErrorPage(): ReactNode {
  return (
    <BrandPage title={FAILURE_TITLE} description={FAILURE_ADVICE}>
      <Button onClick={() => location.reload()}>Reload</Button>
    </BrandPage>
  );
}
