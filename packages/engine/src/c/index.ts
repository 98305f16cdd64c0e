export { createByteString, decodeByteString, encodeByteString } from './byte-string';
export { type CompileOptions, compileProgram, type CompileResult } from './compile';
export { Machine, type MachineSnapshot, type RunStatus } from './machine/machine';
export type { Program } from './machine/program';
export type { VariableView } from './machine/variables';
export type * from './native-library';
export { type HighlightedLine, type HighlightKind, type HighlightSpan, tokenizeForHighlighting } from './syntax';
export { compileHosted, HostedRun, type HostedStatus } from './hosted-run';
export * from './library';
