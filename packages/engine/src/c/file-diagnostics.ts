import type { Diagnostic } from '../diagnostics';
import { decodeLine, getLineInFile, isLibraryLine, type SourceFile } from './syntax';

/** Splits the compiler's `line` of `diagnostic` into a file and a line, and likewise the lines that its message names. */
export function assignFile(files: readonly SourceFile[], diagnostic: Diagnostic): Diagnostic {
  const { line, params } = diagnostic;
  if (line === undefined) return diagnostic;
  if (isLibraryLine(line)) return { ...diagnostic, line: undefined, column: undefined };
  const located = { ...diagnostic, ...decodeLine(files, line) };
  for (const [name, value] of Object.entries(params ?? {})) {
    if (!name.endsWith('Line') || typeof value !== 'number') continue;
    const file = isLibraryLine(value) ? undefined : decodeLine(files, value).file;
    const number = getLineInFile(value);
    located.params = { ...located.params, [name]: file && file !== located.file ? `${number} (${file})` : number };
  }
  return located;
}
