import type { Program } from '@blinkbench/engine/simulation';

/** A keystroke, a suggestion or a fix changes at most two lines. */
const MIN_PASTED_LINE_COUNT = 3;

/** Each line from its first word on. */
function listLines({ source, generatedC, files = [] }: Program): string[] {
  return [source ?? generatedC, ...files.map(({ text }) => text)].flatMap((text) => text.match(/\w.*/g) ?? []);
}

/** Whether one edit has brought in several new lines of code, as a paste or an import does. */
export function hasPastedCode(previousProgram: Program, program: Program): boolean {
  if (typeof program.source !== 'string') return false;
  const previousLines = new Set(listLines(previousProgram));
  return (
    listLines(program).filter((line) => /[(=]/.test(line) && !previousLines.has(line)).length >= MIN_PASTED_LINE_COUNT
  );
}
