import type { VNode } from 'preact';

export const ERROR_MESSAGE_ID = 'error';

/** The one error of a screen. A field can refer to it by {@link ERROR_MESSAGE_ID}. */
export function ErrorMessage({ message }: { message: string | undefined }): VNode | null {
  if (message === undefined) return null;
  return (
    <p id={ERROR_MESSAGE_ID} class="error" role="alert">
      {message}
    </p>
  );
}
