export * from './account';
export * from './errors';
export * from './request-validation';
export * from './sync';
