export * from './account';
export * from './content';
export * from './errors';
export * from './request-validation';
export * from './sync';
