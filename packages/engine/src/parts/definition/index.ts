export type * from './behavior';
export type * from './buses';
export type * from './connections';
export * from './define-part';
export * from './elements';
export * from './geometry';
export * from './values';
