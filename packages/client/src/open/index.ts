// The part of the client that the public pages share. It imports no React, axios or zod.
export * from './clock-offset';
export * from './content-values';
export * from './content-view';
export * from './errors';
export * from './secret-opener';
export * from './transport';
