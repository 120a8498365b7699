// Code that needs a browser. This entry point imports no React, axios or zod.
export * from './download';
export * from './network';
export * from './picked-file';
export * from './qr-image';
