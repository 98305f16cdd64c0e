export type * from './native-library';
