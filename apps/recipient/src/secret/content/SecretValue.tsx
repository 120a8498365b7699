import type { VNode } from 'preact';

/** Shows `value` verbatim. `translate` is off because page translation uploads the text. */
export function SecretValue({ value, isLink }: { value: string; isLink?: boolean }): VNode {
  return (
    <pre translate={false}>
      {isLink ? (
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
