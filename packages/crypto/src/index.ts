export * from './cipher';
export * from './content';
export * from './encoding';
export * from './keys';
export * from './web-crypto';
