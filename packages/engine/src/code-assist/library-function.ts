import type { Task } from '../task';
import type { Signature } from './code-symbols';
import { createOutline, findSymbols, listMembers } from './outline';

export interface LibraryFunction {
  /** Undefined if the function needs no include. */
  header: string | undefined;
  /** One for each overload. */
  signatures: Signature[];
}

/** Looks up a name such as `delay` or `Servo.write` in the libraries of sketches, and then in those of C exercises. */
export function* findLibraryFunction(referenceName: string): Task<LibraryFunction> {
  const [globalName, memberName] = referenceName.split('.');
  for (const profile of ['sketch', 'hosted'] as const) {
    const { catalog, visibleLibraries } = yield* createOutline({ source: '' }, profile, { line: 1 });
    const header = catalog.findMissingHeader(globalName, visibleLibraries);
    const outline = yield* createOutline({ source: header ? `#include <${header}>\n` : '' }, profile, { line: 1 });
    const symbols = memberName
      ? listMembers(outline, globalName).filter(({ name, isPrivate }) => name === memberName && !isPrivate)
      : findSymbols(outline, globalName);
    const signatures = symbols.flatMap(({ signature }) => signature ?? []);
    if (signatures.length > 0) return { header, signatures };
  }
  return { header: undefined, signatures: [] };
}

/** Returns the names of the parameters, an optional one in brackets. */
export function listParameterLabels({ parameters }: Signature): string[] {
  return parameters.map(({ name, isOptional }) => (isOptional ? `[${name}]` : name));
}
