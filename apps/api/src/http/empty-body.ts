import type { onRequestHookHandler } from 'fastify';

/** Many HTTP clients send `Content-Type` even without a body, which Fastify would refuse. */
export const ignoreEmptyBodyType: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  const hasBody = 'transfer-encoding' in headers || (headers['content-length'] ?? '0') !== '0';
  if (!hasBody) delete headers['content-type'];
  done();
};
