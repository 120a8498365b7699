import { isHttpUrl } from '@ebbkey/shared/core';
import type { VNode } from 'preact';

/** Shows `value` verbatim. `translate` is off because page translation uploads the text. */
export function SecretValue({ value }: { value: string }): VNode {
  return (
    <pre translate={false}>
      {isHttpUrl(value) ? (
        // A new tab, because leaving this one would discard the secret.
        <a href={value} target="_blank" rel="noreferrer">
          {value}
        </a>
      ) : (
        value
      )}
    </pre>
  );
}
