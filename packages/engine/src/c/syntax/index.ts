export type * from './ast';
export type * from './environment';
