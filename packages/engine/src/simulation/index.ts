export type * from './frame';
export type * from './program';
export * from './trace';
export type * from './types';
