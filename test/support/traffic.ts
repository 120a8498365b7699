import type { BrowserContext, Page } from '@playwright/test';

export interface RecordedRequest {
  method: string;
  /** As sent, so without a fragment. */
  url: string;
  headers: Record<string, string>;
  /** Empty for a multipart body with a file, which Chromium does not report. */
  body: string;
}

/** Returns an array that receives every later request of the context's pages and workers. */
export function recordRequests(context: BrowserContext): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  context.on('request', (request) => {
    requests.push({
      method: request.method(),
      url: request.url(),
      headers: request.headers(),
      body: request.postData() ?? '',
    });
  });
  return requests;
}

/** Returns an array that receives every later uncaught exception and CSP violation of the page. */
export function recordPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(String(error)));
  page.on('console', (message) => {
    if (/Content[ -]Security[ -]Policy/i.test(message.text())) errors.push(message.text());
  });
  return errors;
}
