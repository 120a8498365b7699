import { Building2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { InstanceForm } from './InstanceForm';
import { ProviderButtons } from './ProviderButtons';

const TAGLINE = (
  <>
    Share a secret. <br />
    Decide when it disappears.
  </>
);

export function SignInPage(): ReactNode {
  const [isInstanceFormOpen, setIsInstanceFormOpen] = useState(false);
  return (
    <BrandPage description={TAGLINE}>
      {isInstanceFormOpen ? (
        <InstanceForm onCancel={() => setIsInstanceFormOpen(false)} />
      ) : (
        <>
          <ProviderButtons />
          <Button variant="quiet" icon={Building2} onClick={() => setIsInstanceFormOpen(true)}>
            Company instance
          </Button>
        </>
      )}
    </BrandPage>
  );
}
