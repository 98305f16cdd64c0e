import { type Diagnostic, isErrorDiagnostic } from '../diagnostics';
import { compileCircuitProgram, getFileText, type Program, setFileText } from '../simulation';
import type { Task } from '../task';
import { maskText } from './mask-text';
import { findSourceFix } from './source-fixes';

const MAX_ERROR_COUNT = 5;
const MAX_COMPILATION_COUNT = 10;

/** A whole statement on a line of its own. */
const STATEMENT_LINE_PATTERN = /^(?!\s*(if|else|for|while|do|case|default)\b)[^{}#;]*;\s*$/;
const CONDITION_LINE_PATTERN = /^([\s}]*(?:else\s+)?(?:if|while|switch))\s*\([^{};]*\)(\s*\{?\s*)$/;
const FOR_LINE_PATTERN = /^\s*for\s*\([^{}]*\)(\s*\{?\s*)$/;
/** The errors that are reported on one line and are about others. */
const STRUCTURAL_ERROR_PATTERN = /Brace$|missingEntryPoint|missingFunctionBody|statementOutsideFunction/;

/** Returns `text` without the faulty code of `line`, and the names that this code may have declared. */
function removeCode(text: string, line: number): { text: string; names: string[] } | undefined {
  const lines = text.split('\n');
  const maskedLines = maskText(text).split('\n');
  const code = maskedLines.at(line - 1) ?? '';
  const startsStatement = /(^|[;{})]|\belse|:|#.*)$/.test(
    maskedLines
      .slice(0, line - 1)
      .join('\n')
      .trimEnd(),
  );
  const replacement = code
    .replace(STATEMENT_LINE_PATTERN, ';')
    .replace(CONDITION_LINE_PATTERN, '$1 (1)$2')
    .replace(FOR_LINE_PATTERN, 'for (;;)$1');
  if (!startsStatement || replacement === code || /\/\*|\*\//.test(lines[line - 1])) return undefined;
  lines[line - 1] = replacement;
  return { text: lines.join('\n'), names: code.match(/\w+/g) ?? [] };
}

/**
 * Returns `firstError` of the typed `program` and the errors that do not follow from it. The compiler stops at an error,
 * so each one is corrected or cut out of a copy, which is compiled again. One that is not confined to a line ends the list.
 */
export function* listIndependentErrors(program: Program, firstError: Diagnostic): Task<Diagnostic[]> {
  const errors: Diagnostic[] = [];
  // A later error about one of these may have the same cause as a listed one.
  const suspectNames = new Set<unknown>();
  const addedLineCounts = new Map<string | undefined, number>();
  let copy = program;
  let error: Diagnostic | undefined = firstError;
  for (let count = 0; error && count < MAX_COMPILATION_COUNT; count++) {
    const { file, line = 1, params }: Diagnostic = error;
    const addedLineCount = addedLineCounts.get(file) ?? 0;
    const original = addedLineCount > 0 ? { ...error, line: Math.max(1, line - addedLineCount) } : error;
    const isOnListedLine = errors.some((other) => other.file === file && other.line === original.line);
    const subject = params?.name ?? params?.text;
    if (!isOnListedLine && !suspectNames.has(subject)) errors.push(original);
    if (subject !== undefined) suspectNames.add(subject);
    if (errors.length === MAX_ERROR_COUNT || STRUCTURAL_ERROR_PATTERN.test(error.messageKey)) break;

    const text = getFileText(copy, file) ?? '';
    const fix = findSourceFix(text, error);
    const repair = fix ? { text: fix.text, names: [] } : removeCode(text, line);
    if (!repair) break;
    for (const name of repair.names) suspectNames.add(name);
    addedLineCounts.set(file, addedLineCount + repair.text.split('\n').length - text.split('\n').length);
    copy = setFileText(copy, file, repair.text);
    error = (yield* compileCircuitProgram(copy)).diagnostics.find(isErrorDiagnostic);
  }
  return errors.sort(
    (left, right) => (left.file ?? '').localeCompare(right.file ?? '') || (left.line ?? 0) - (right.line ?? 0),
  );
}
