export * from './c-type';
export * from './profile';
export * from './type-queries';
