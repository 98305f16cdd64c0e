export * from '../catalog';
export * from './challenge';
export * from './challenge-window';
export * from './content-set';
export type * from './daily-fix';
export * from './goal';
export * from './lesson';
export * from './step';
export * from './quiz';
