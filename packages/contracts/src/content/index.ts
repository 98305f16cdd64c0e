export * from './challenge';
export * from './content-set';
export * from './course';
export type * from './daily-fix';
export * from './goal';
export * from './locale';
export * from './step';
export * from './quiz';
