// The recipient's side of the protocol. This entry point imports no React, axios or zod.
export * from './api-error';
export * from './content-view';
export * from './secret-opener';
export * from './transport';
