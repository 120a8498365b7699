export * from './context';
export * from './data-hooks';
export * from './form-hooks';
export * from './store-hooks';
export * from './use-action';
export * from './use-clock-value';
export * from './use-form';
export * from './use-secret-form';
