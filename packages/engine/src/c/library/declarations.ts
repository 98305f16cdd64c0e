import type { NativeFunction, NativeHandler } from '../native-library';

/** Turns handlers by signature into native functions that share `options`. */
export function declareFunctions<Context = unknown>(
  handlers: Record<string, NativeHandler<Context>>,
  options: Pick<NativeFunction<Context>, 'costUs' | 'isIdempotent'> = {},
): NativeFunction<Context>[] {
  return Object.entries(handlers).map(([signature, run]) => ({ signature, run, ...options }));
}

/** Returns macros that make the parser refuse each of the space-separated `functionNames` by name. */
export function declareUnsupportedFunctions(functionNames: string): Record<string, string> {
  return Object.fromEntries(functionNames.split(' ').map((name) => [`${name}(...)`, '__builtin_unsupported']));
}
