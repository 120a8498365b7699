// The API's own tests use the same harness, so it lives in that workspace.
export * from '@ebbkey/api/test/api-process';
