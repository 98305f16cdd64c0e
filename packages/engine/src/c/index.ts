export * from './byte-string';
export { normalizeTypography } from './syntax';
export { type CompileOptions, compileProgram, compileProgramInSteps, type CompileResult } from './compile';
export { Machine, type MachineSnapshot, type RunStatus } from './machine/machine';
export type { Program } from './machine/program';
export type * from './native-library';
export { type HighlightKind, type HighlightSpan, tokenizeForHighlighting } from './syntax';
export { compileHosted, HostedRun } from './hosted-run';
export * from './library';
