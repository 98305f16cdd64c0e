export type * from './goal';
export { isPartSelector, isPinSelector } from './selectors';
