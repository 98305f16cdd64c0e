export type * from './ast';
export { findClosestName } from './closest-name';
export type * from './environment';
export * from './highlighting';
export * from './parse-translation-unit';
