import type { onRequestHookHandler } from 'fastify';

export const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  // Browsers ignore this header over plain HTTP.
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'x-robots-tag': 'noindex, nofollow',
};

/** Starts every response from the strictest headers. A page replaces those that it must. */
export const setDefaultHeaders: onRequestHookHandler = (_request, reply, done) => {
  void reply.headers(DEFAULT_HEADERS);
  done();
};
