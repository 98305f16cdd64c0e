import type { CodeSymbol, Signature } from './code-symbols';
import { maskText } from './mask-text';
import { findSymbols, listMembers, listTypeChain, type Outline } from './outline';

/** Bounds the backtracking of the patterns that are anchored at the caret. */
const MAX_CONTEXT_LENGTH = 200;

/** The call whose arguments the caret is in. */
export interface CallHint {
  name: string;
  /** The overload that best fits the arguments so far. */
  signature: Signature;
  argumentIndex: number;
  /** Where its description may be, such as `Servo.write`. Empty for a function of the program. */
  referenceNames: string[];
}

/** Returns the masked code from the start of the line up to `offset`. */
export function getLineCode(text: string, offset: number): string {
  const textBefore = text.slice(0, offset);
  return maskText(textBefore.slice(textBefore.lastIndexOf('\n') + 1)).slice(-MAX_CONTEXT_LENGTH);
}

/** Returns the offset of the innermost unclosed bracket of `code`, or -1, and the number of commas inside it. */
export function findOpenBracket(code: string): { offset: number; commaCount: number } {
  let commaCount = 0;
  let offset = code.length - 1;
  for (let depth = 0; offset >= 0; offset--) {
    if (')]}'.includes(code[offset])) depth++;
    else if ('([{'.includes(code[offset]) && depth-- === 0) break;
    else if (code[offset] === ',' && depth === 0) commaCount++;
  }
  return { offset, commaCount };
}

/** If `code` ends with `.`, `->` or `::`, returns the name of the type before it, which is empty if it is unknown. */
export function findReceiverType(outline: Outline, code: string): string | undefined {
  const operator = /(\.|->|::)\s*$/.exec(code);
  if (!operator) return undefined;
  let receiver = code.slice(0, operator.index);
  while (/[)\]]$/.test(receiver)) {
    receiver = receiver.slice(0, Math.max(0, findOpenBracket(receiver.slice(0, -1)).offset));
  }
  const { name, symbols } = resolveLastName(outline, receiver);
  return operator[1] === '::' || symbols.at(0)?.kind === 'type' ? name : (symbols.at(0)?.typeName ?? '');
}

function resolveLastName(outline: Outline, code: string): { name: string; symbols: CodeSymbol[]; ownerName?: string } {
  const nameOffset = code.search(/\w*$/);
  const name = code.slice(nameOffset);
  const ownerName = findReceiverType(outline, code.slice(0, nameOffset));
  if (ownerName === undefined) return { name, symbols: findSymbols(outline, name) };
  return { name, ownerName, symbols: listMembers(outline, ownerName).filter((member) => member.name === name) };
}

/** Prefers the overload with the fewest required parameters among those that have a parameter at `argumentIndex`. */
export function selectSignature(overloads: readonly CodeSymbol[], argumentIndex: number): Signature | undefined {
  const countRequired = ({ parameters }: Signature): number =>
    parameters.filter(({ isOptional }) => !isOptional).length;
  const signatures = overloads
    .flatMap(({ signature }) => signature ?? [])
    .sort((left, right) => countRequired(left) - countRequired(right));
  return signatures.find(({ parameters }) => parameters.length > argumentIndex) ?? signatures.at(-1);
}

export function findCallHint(outline: Outline, text: string, offset: number): CallHint | undefined {
  const code = getLineCode(text, offset);
  const { offset: bracketOffset, commaCount: argumentIndex } = findOpenBracket(code);
  if (code[bracketOffset] !== '(') return undefined;
  const callee = code.slice(0, bracketOffset).trimEnd();
  // Both `Servo(` and `Servo gate(` call a constructor.
  const className = [/(\w+)\s+\w+$/, /(\w+)$/]
    .map((pattern) => pattern.exec(callee)?.[1] ?? '')
    .find((candidate) => findSymbols(outline, candidate).at(0)?.kind === 'type');
  const { name, symbols, ownerName } = resolveLastName(outline, className ? `${className}::${className}` : callee);
  const signature = selectSignature(symbols, argumentIndex);
  if (!signature) return undefined;
  const isLibraryName = (candidate: string): boolean => !outline.symbols.some((symbol) => symbol.name === candidate);
  const referenceNames = ownerName
    ? listTypeChain(outline, ownerName)
        .filter(isLibraryName)
        .map((typeName) => `${typeName}.${name}`)
    : [name].filter(isLibraryName);
  return { name, signature, argumentIndex, referenceNames };
}
