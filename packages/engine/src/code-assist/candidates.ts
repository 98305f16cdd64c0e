import { type CallHint, findOpenBracket, findReceiverType, selectSignature } from './call-hint';
import type { CodeSymbol } from './code-symbols';
import { findSymbols, listMembers, type Outline } from './outline';
import { listPinChoices, type PinChoice } from './pin-choices';
import * as vocabulary from './vocabulary';

const QUALIFIERS_PATTERN = /^\s*((const|static|volatile|unsigned)\s+)+$/;
/** Constructors, operators and a library's internal names are never typed after an object. */
const HIDDEN_NAME_PATTERN = /^(__|operator|$)|\W/;

export interface Suggestion {
  label: string;
  kind: CodeSymbol['kind'] | 'keyword' | 'operator' | 'header';
  /** May contain `CARET_MARKER`. */
  insertion: string;
  /** The header that it needs and the program does not include yet. */
  header?: string;
  /** The board pin that it represents. */
  pinNumber?: number;
  /** It is the last argument, so the caret moves past the closing parenthesis. */
  endsCall?: boolean;
}

/** The code around the caret. */
export interface CaretContext {
  outline: Outline;
  wiredPinNumbers: readonly number[];
  /** The part of a word that is before the caret. */
  word: string;
  /** The masked code of the line before `word`. */
  before: string;
  /** The text of the line after the word. */
  after: string;
  isStatementStart: boolean;
  followsBlock: boolean;
  call: CallHint | undefined;
}

/** Most candidates are never shown, so their suggestions are built on demand. */
export type Candidate = [label: string, createSuggestion: () => Suggestion | undefined];

export function listSnippets(snippets: Record<string, string>, kind: Suggestion['kind'] = 'keyword'): Candidate[] {
  return Object.entries(snippets).map(([label, insertion]) => [label, () => ({ label, kind, insertion })]);
}

/** A value that is a whole argument moves the caret on to the next argument, or out of the call. */
function createValue({ call, before, after }: CaretContext, label: string, kind: Suggestion['kind']): Suggestion {
  if (!call || !/[(,]\s*$/.test(before) || !after.startsWith(')')) return { label, kind, insertion: label };
  const hasNextRequiredParameter = call.signature.parameters.at(call.argumentIndex + 1)?.isOptional === false;
  return {
    label,
    kind,
    insertion: hasNextRequiredParameter ? `${label}, ` : label,
    endsCall: !hasNextRequiredParameter,
  };
}

function formatCall({ before, after }: CaretContext, overloads: readonly CodeSymbol[]): string {
  const [{ name }] = overloads;
  if (after.startsWith('(')) return name;
  const hasParameters = selectSignature(overloads, 0)?.parameters.length !== 0;
  const endsStatement = after.trim() === '' && findOpenBracket(before).offset < 0 && !before.includes('#');
  return `${name}(${hasParameters ? '$)' : ')$'}${endsStatement ? ';' : ''}`;
}

/** A String is more often used as a value. An object of a library that is not included yet has no `typeName`. */
function isUsedByMethods(outline: Outline, { isObject, typeName }: CodeSymbol): boolean {
  if (!isObject || typeName === 'String') return false;
  return typeName === undefined || listMembers(outline, typeName).some(({ signature }) => signature);
}

function createSymbolSuggestion(context: CaretContext, overloads: readonly CodeSymbol[]): Suggestion {
  const [{ name: label, kind }] = overloads;
  if (kind === 'function') return { label, kind, insertion: formatCall(context, overloads) };
  if (kind === 'type') {
    return { label, kind, insertion: context.after === '' && !context.before.includes('=') ? `${label} ` : label };
  }
  if (isUsedByMethods(context.outline, overloads[0]) && !context.after.startsWith('.')) {
    return { label, kind, insertion: `${label}.` };
  }
  return createValue(context, label, kind);
}

function listNames(
  context: CaretContext,
  names: readonly string[],
  isAllowed: (symbol: CodeSymbol) => boolean,
): Candidate[] {
  const { outline } = context;
  const createSuggestion = (name: string): Suggestion | undefined => {
    const overloads = HIDDEN_NAME_PATTERN.test(name) ? [] : findSymbols(outline, name);
    if (!overloads.some(isAllowed) || name in vocabulary.ENTRY_POINT_SNIPPETS[outline.profile]) return undefined;
    const header = outline.symbols.includes(overloads[0])
      ? undefined
      : outline.catalog.findMissingHeader(name, outline.visibleLibraries);
    return { ...createSymbolSuggestion(context, overloads), header };
  };
  return names.map((name) => [name, () => createSuggestion(name)]);
}

function listMemberCandidates(context: CaretContext, typeName: string): Candidate[] {
  const { outline } = context;
  const members = listMembers(outline, typeName).filter(
    ({ name, isPrivate }) => !isPrivate && !HIDDEN_NAME_PATTERN.test(name) && name !== typeName,
  );
  const names = [...members.filter(({ signature }) => signature), ...members].map(({ name }) => name);
  const setupNames = outline.functionName === 'setup' ? vocabulary.COMMON_SETUP_MEMBER_NAMES : [];
  return [...setupNames, ...vocabulary.COMMON_MEMBER_NAMES]
    .filter((name) => names.includes(name))
    .concat(names)
    .map((name) => [
      name,
      () =>
        createSymbolSuggestion(
          context,
          members.filter((member) => member.name === name),
        ),
    ]);
}

export function listOperators({ before, after, word }: CaretContext): Candidate[] {
  const code = before + word;
  if (/^\s*[\w.]+(\[.*\])?\s*$/.test(code)) {
    return after.trim() === '' ? listSnippets(vocabulary.ASSIGNMENT_SNIPPETS, 'operator') : [];
  }
  const operators = /\b(if|while) *\(/.test(code) ? vocabulary.COMPARISON_OPERATORS : vocabulary.ARITHMETIC_OPERATORS;
  return listSnippets(Object.fromEntries(operators.map((operator) => [operator, ` ${operator} `])), 'operator');
}

function listStatementCandidates(
  context: CaretContext,
  ownNames: string[],
  libraryNames: readonly string[],
): Candidate[] {
  const { profile, functionName } = context.outline;
  const isType = ({ kind }: CodeSymbol): boolean => kind === 'type';
  const typeSnippets = listSnippets(vocabulary.TYPE_SNIPPETS);
  if (!context.isStatementStart) {
    return [
      ...typeSnippets.filter(([label]) => !label.startsWith('const')),
      ...listNames(context, [...ownNames, ...libraryNames], isType),
    ];
  }
  const directives = listSnippets(vocabulary.DIRECTIVE_SNIPPETS);
  if (functionName === undefined) {
    const entryPoints = listSnippets(vocabulary.ENTRY_POINT_SNIPPETS[profile]).filter(
      ([name]) => !ownNames.includes(name),
    );
    const types = listNames(
      context,
      [...ownNames, ...vocabulary.COMMON_NAMES[profile].statement, ...libraryNames],
      isType,
    );
    return [...typeSnippets.slice(0, 2), ...entryPoints, ...directives, ...typeSnippets, ...types];
  }
  const canStartStatement = ({ kind, members }: CodeSymbol): boolean => kind !== 'constant' || members !== undefined;
  const commonNames = [
    ...(functionName === 'setup' ? vocabulary.COMMON_SETUP_NAMES : []),
    ...vocabulary.COMMON_NAMES[profile].statement,
  ];
  const statements = listSnippets(vocabulary.STATEMENT_SNIPPETS);
  return [
    ...(context.followsBlock ? listSnippets(vocabulary.ELSE_SNIPPETS) : []),
    ...listNames(context, commonNames.slice(0, 3), canStartStatement),
    ...statements.slice(0, 2),
    ...listNames(context, [...ownNames, ...commonNames], canStartStatement),
    ...typeSnippets,
    ...statements,
    ...directives,
    ...listNames(context, libraryNames, canStartStatement),
  ];
}

function listExpressionCandidates(
  context: CaretContext,
  ownNames: string[],
  libraryNames: readonly string[],
): Candidate[] {
  const { outline, before, word, call } = context;
  const listValues = (labels: readonly string[]): Candidate[] =>
    labels.map((label) => [label, () => createValue(context, label, 'constant')]);
  const createPin = ({ label, pinNumber }: PinChoice): Suggestion => ({
    ...createValue(context, label, 'constant'),
    pinNumber,
  });
  const isValue = ({ signature }: CodeSymbol): boolean => !signature?.isVoid;
  const isPlainValue = (symbol: CodeSymbol): boolean =>
    symbol.kind !== 'type' && !symbol.signature && !isUsedByMethods(outline, symbol);
  const parameter = call?.signature.parameters.at(call.argumentIndex);
  if (parameter?.typeText === 'function*') {
    return listValues(
      ownNames.filter(
        (name) =>
          findSymbols(outline, name)[0].signature && !(name in vocabulary.ENTRY_POINT_SNIPPETS[outline.profile]),
      ),
    );
  }
  const usualValues = /digitalRead *\(.*\) *[=!]= *$/.test(before)
    ? ['LOW', 'HIGH']
    : (call?.referenceNames.flatMap((name) => vocabulary.ARGUMENT_VALUES[`${name} ${call.argumentIndex}`] ?? []) ?? []);
  return [
    ...listPinChoices(outline, context.wiredPinNumbers, before, call).map((pin): Candidate => [
      pin.label,
      () => createPin(pin),
    ]),
    ...listValues(usualValues),
    ...listNames(
      context,
      word === ''
        ? outline.symbols
            .filter(isPlainValue)
            .slice(0, 4)
            .map(({ name }) => name)
        : ownNames,
      isValue,
    ),
    ...listNames(context, vocabulary.COMMON_NAMES[outline.profile].expression, isValue),
    ...listValues(vocabulary.VALUE_KEYWORDS),
    ...listNames(context, libraryNames, isValue),
    ...listSnippets(vocabulary.TYPE_SNIPPETS),
  ];
}

export function listCandidates(context: CaretContext): Candidate[] {
  const { outline, before, word } = context;
  const receiverType = findReceiverType(outline, before);
  if (receiverType !== undefined) return listMemberCandidates(context, receiverType);
  const ownNames = outline.symbols.map(({ name }) => name);
  const libraryNames = outline.catalog.listNames(word.charAt(0));
  return context.isStatementStart || QUALIFIERS_PATTERN.test(before)
    ? listStatementCandidates(context, ownNames, libraryNames)
    : listExpressionCandidates(context, ownNames, libraryNames);
}
