import { getErrorMessage, parseInstanceUrl } from '@ebbkey/client';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/Field';
import { Form } from '../../components/form/Form';

/** Sends the browser to the instance's own web app, so that no session crosses origins. */
export function InstanceForm({ onCancel }: { onCancel: () => void }): ReactNode {
  const [address, setAddress] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function openInstance(): void {
    try {
      location.assign(parseInstanceUrl(address) + import.meta.env.BASE_URL);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function updateAddress(newAddress: string): void {
    setAddress(newAddress);
    setErrorMessage(undefined);
  }

  return (
    <>
      <Form onSubmit={openInstance}>
        <TextField
          label="Instance address"
          placeholder="secrets.example.com"
          inputMode="url"
          isVerbatim
          autoFocus
          value={address}
          error={errorMessage}
          onChange={updateAddress}
        />
        <Button type="submit" variant="primary">
          Continue
        </Button>
      </Form>
      <Button variant="quiet" onClick={onCancel}>
        Cancel
      </Button>
    </>
  );
}
