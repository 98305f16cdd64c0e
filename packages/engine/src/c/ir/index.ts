export type * from './expressions';
export type * from './statements';
export type * from './symbols';
export * from './traversal';
