export { MAX_PWM_DUTY } from './board/waveform';
export type * from './frame';
export * from './prepare-simulation';
export * from './program';
export * from './trace';
export type * from './types';
