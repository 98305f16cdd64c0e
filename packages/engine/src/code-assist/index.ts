export * from './accept-suggestion';
export * from './call-hint';
export type { Suggestion } from './candidates';
export * from './independent-errors';
export { isBuiltInHeader } from './library-catalog';
export * from './mask-text';
export { createOutline, type Outline } from './outline';
export * from './source-fixes';
export * from './suggestions';
