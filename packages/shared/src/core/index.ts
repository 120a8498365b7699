// The part of the package that imports neither zod nor ipaddr.js, for the recipient pages.
export * from './denials';
export * from './design-tokens';
export * from './digits';
export * from './duration';
export * from './file-name';
export * from './file-size';
export * from './limits';
export * from './links';
export * from './secret-types';
export * from './web-tokens';
