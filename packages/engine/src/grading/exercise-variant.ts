import { maskNonCode } from '../c/syntax';

/** Changes to the learner's source, with which a case checks that an answer is computed. */
export interface ExerciseVariant {
  /** By variable name, the value that replaces the first one assigned to it. */
  values?: Record<string, number>;
  /** Statements that run in place of the learner's `main`, and call their functions. */
  main?: string;
}

const ASSIGNED_VALUE_PATTERN = String.raw`(?:\([^;]*?\)|[^;,])+`;

/** Replaces what `pattern` matches after its first group. Undefined if the code has no match. */
function replaceCode(source: string, pattern: RegExp, replacement: string): string | undefined {
  const match = pattern.exec(maskNonCode(source));
  if (!match) return undefined;
  return source.slice(0, match.index + match[1].length) + replacement + source.slice(match.index + match[0].length);
}

function createAssignmentPattern(name: string): RegExp {
  return new RegExp(String.raw`(\b${name}\s*=(?!=))${ASSIGNED_VALUE_PATTERN}`);
}

export function isVariableAssigned(source: string, name: string): boolean {
  return createAssignmentPattern(name).test(maskNonCode(source));
}

export function applyVariant(source: string, { values = {}, main }: ExerciseVariant): string {
  const changedSource = Object.entries(values).reduce(
    (text, [name, value]) => replaceCode(text, createAssignmentPattern(name), ` ${value}`) ?? text,
    source,
  );
  if (main === undefined) return changedSource;
  const renamedSource = replaceCode(changedSource, /(\b)main(?=\s*\([^)]*\)\s*\{)/, 'replaced_main');
  return `${renamedSource ?? changedSource}\nint main(void) {\n${main}\nreturn 0;\n}\n`;
}
