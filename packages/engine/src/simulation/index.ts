export type * from './frame';
export * from './program';
export * from './trace';
export type * from './types';
