export type * from './ast';
export { findClosestName } from './closest-name';
export type * from './environment';
export * from './highlighting';
export * from './parse-program';
export { OPERATOR_ALIASES } from './lexer/keywords';
export { getMacroName } from './preprocessor/macro-table';
export { normalizeTypography } from './normalize-typography';

export * from './source-files';

export { ParseError } from './parse-error';
