import type { CreatedSecret } from '@ebbkey/client';
import type { SignInProvider } from '@ebbkey/shared';
import { browser } from 'wxt/browser';
import type { ReplacementResult } from './page/replacement';
import type { TabSelection } from './tab-selection';

export interface SignInRequest {
  /** As the user typed it. */
  instanceAddress: string;
  /** Omitted for a company instance, which chooses its own provider. */
  provider?: SignInProvider;
}

export interface SignInFailure extends SignInRequest {
  message: string;
}

/**
 * What the context-menu action could not finish without the user. `replacementResult` is `null`
 * until the page has answered.
 */
export type SelectionTask =
  | { step: 'create'; selection: TabSelection; errorMessage: string | null }
  | { step: 'copy'; created: CreatedSecret; replacementResult: ReplacementResult | null };

/** The operations that the service worker performs for the extension's pages. */
interface WorkerMessages {
  signIn: { request: SignInRequest; response: SignInFailure | null };
  takeSelectionTask: { request: { taskId: string }; response: SelectionTask | null };
}

type MessageType = keyof WorkerMessages;
type Request<Type extends MessageType> = WorkerMessages[Type]['request'];
type Response<Type extends MessageType> = WorkerMessages[Type]['response'];

export function sendWorkerMessage<Type extends MessageType>(
  type: Type,
  request: Request<Type>,
): Promise<Response<Type>> {
  return browser.runtime.sendMessage({ type, request });
}

/** `handleRequest` must not reject, or the sender gets no response. */
export function addWorkerMessageHandler<Type extends MessageType>(
  type: Type,
  handleRequest: (request: Request<Type>) => Response<Type> | Promise<Response<Type>>,
): void {
  browser.runtime.onMessage.addListener(
    (message: { type: MessageType; request: Request<Type> }, _sender, sendResponse) => {
      if (message.type !== type) return false;
      void Promise.resolve(handleRequest(message.request)).then(sendResponse);
      // Returning true keeps the channel open for the asynchronous response.
      return true;
    },
  );
}
