export type * from './frame';
export * from './prepare-simulation';
export * from './program';
export * from './trace';
export type * from './types';
