export type * from './frame';
export * from './trace';
export type * from './types';
