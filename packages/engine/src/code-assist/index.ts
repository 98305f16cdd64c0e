export * from './accept-suggestion';
export * from './call-hint';
export * from './independent-errors';
export * from './mask-text';
export { createOutline, type Outline } from './outline';
export * from './source-fixes';
export * from './suggestions';
