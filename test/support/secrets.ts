// The API's own tests use the same helpers, so they live in that workspace.
export { getBody, signInTestUser, type TestUser } from '@ebbkey/api/test/api-client';
export * from '@ebbkey/api/test/envelopes';
export * from '@ebbkey/api/test/secrets';
