import type {
  Declaration,
  Expression,
  TemplateArgument,
  TemplateDeclaration,
  TemplateParameter,
  TypeNode,
} from '../ast';
import type { TemplateKind } from '../environment';
import { MAX_CHAIN_LENGTH } from '../limits';
import { ParseError } from '../parse-error';
import { parseDeclarator, parseTypeId } from './declarators';
import { parseConditional } from './expressions';
import { parseInitializerClause } from './initializers';
import { isTypeStart } from './names';
import type { Parser } from './parser-state';
import { parseRequiredType } from './specifiers';
import {
  acceptToken,
  enterNesting,
  expectToken,
  findClosingIndex,
  leaveNesting,
  peekToken,
  readToken,
} from './token-cursor';
import { EMPTY_SCOPE } from './type-nodes';

const TEMPLATED_KINDS = ['function', 'record', 'variable', 'typedef', 'template'];
const TOKENS_AFTER_FUNCTION_ARGUMENTS = ['(', ')', ',', ';', '}'];

/**
 * Returns the index after the `>` that matches the `<` at `openingIndex`, or -1. If that `>` is the first half of a `>>`,
 * the result is the index of the `>>`.
 */
function findAnglesEnd(parser: Parser, openingIndex: number): number {
  const { tokens, typeNames } = parser;
  let depth = 1;
  for (let index = openingIndex + 1; index < tokens.length && index < openingIndex + MAX_CHAIN_LENGTH; index++) {
    const { text } = tokens[index];
    if (text === '(' || text === '[') index = findClosingIndex(parser, index);
    else if (text === '<' && typeNames.templateKinds.has(tokens[index - 1].text)) depth++;
    else if (text === '>' || text === '>>') depth -= text.length;
    else if ([';', '{', '}', ')', ']'].includes(text)) break;
    if (depth <= 0) return index + 1 + depth;
  }
  return -1;
}

/** Returns the index after the name at `index` and its template arguments. A variable may have a function template's name. */
export function findNameEnd(parser: Parser, index: number): number {
  const { tokens } = parser;
  const kind = tokens[index + 1].text === '<' && parser.typeNames.templateKinds.get(tokens[index].text);
  const end = kind ? findAnglesEnd(parser, index + 1) : -1;
  return end >= 0 && (kind === 'type' || TOKENS_AFTER_FUNCTION_ARGUMENTS.includes(tokens[end].text)) ? end : index + 1;
}

/** angle-list = "<" (item ("," item)*)? ">" */
function parseAngleList<Item>(parser: Parser, parseItem: (parser: Parser) => Item): Item[] {
  const { closingAngleIndex, tokens } = parser;
  const end = findAnglesEnd(parser, parser.index);
  parser.closingAngleIndex = tokens[end]?.text === '>>' && !tokens[end - 1].text.startsWith('>') ? end : end - 1;
  expectToken(parser, '<');
  enterNesting(parser);
  const items: Item[] = [];
  if (parser.index !== parser.closingAngleIndex) {
    do items.push(parseItem(parser));
    while (acceptToken(parser, ','));
  }
  if (parser.token.text === '...') throw new ParseError('unsupported.keyword', parser.token, { name: '<Types...>' });
  expectClosingAngle(parser);
  leaveNesting(parser);
  parser.closingAngleIndex = closingAngleIndex;
  return items;
}

export function expectClosingAngle(parser: Parser): void {
  if (parser.token.text !== '>>') return expectToken(parser, '>');
  if (parser.isAngleSplit) readToken(parser);
  parser.isAngleSplit = !parser.isAngleSplit;
}

/** template-arguments = angle-list(template-argument)?, after a template's name */
export function parseTemplateArguments(parser: Parser): TemplateArgument[] | undefined {
  if (parser.token.text !== '<' || findNameEnd(parser, parser.index - 1) === parser.index) return undefined;
  return parseAngleList(parser, parseTemplateArgument);
}

/** template-argument = type-id | conditional */
function parseTemplateArgument(parser: Parser): TemplateArgument {
  return isTypeStart(parser, parser.index, false) ? parseTypeId(parser) : parseConditional(parser);
}

/** template-parameter = (("typename" | "class") "..."? name? | type declarator) ("=" template-argument)? */
function parseTemplateParameter(parser: Parser): TemplateParameter {
  const { token } = parser;
  const parameter: TemplateParameter = { name: '', valueType: null, defaultArgument: null, isPack: false };
  if (token.text === 'template') throw new ParseError('unsupported.keyword', token, { name: 'template <template …>' });
  if (['typename', 'class'].includes(token.text) && !['::', '<'].includes(peekToken(parser, 2).text)) {
    readToken(parser);
    parameter.isPack = acceptToken(parser, '...');
    if (parser.token.kind === 'identifier') parameter.name = readToken(parser).text;
  } else {
    ({ name: parameter.name, type: parameter.valueType } = parseDeclarator(
      parser,
      parseRequiredType(parser),
      'optional',
    ));
  }
  declareTemplateParameters(parser, [parameter]);
  if (acceptToken(parser, '=')) parameter.defaultArgument = parseTemplateArgument(parser);
  return parameter;
}

export function declareTemplateParameters(parser: Parser, parameters: readonly TemplateParameter[]): void {
  for (const { name, valueType } of parameters) parser.typeNames.declareName(name, valueType === null);
}

/** Returns the parameter of the current template that `type` names. */
export function findTemplateParameter({ templateParameters }: Parser, type: TypeNode): TemplateParameter | undefined {
  return type.kind === 'named' ? templateParameters?.find(({ name }) => name === type.name) : undefined;
}

/** Call with the name of a declaration, before its body. */
export function declareTemplateName(parser: Parser, name: string, kind: TemplateKind): void {
  const { templateKinds } = parser.typeNames;
  if (parser.templateParameters && !templateKinds.has(name)) templateKinds.set(name, kind);
}

function canBeTemplated(declaration: Declaration): declaration is TemplateDeclaration['declaration'] {
  return TEMPLATED_KINDS.includes(declaration.kind);
}

/** template = "template" angle-list(template-parameter) declaration */
export function parseTemplate(
  parser: Parser,
  output: Declaration[],
  parseInner: (declarations: Declaration[]) => void,
): void {
  const keyword = readToken(parser);
  const { typeNames, templateParameters } = parser;
  if (parser.token.text !== '<') {
    throw new ParseError('unsupported.keyword', keyword, { name: `template ${parser.token.text}` });
  }
  enterNesting(parser);
  typeNames.enterScope();
  const parameters = (parser.templateParameters = parseAngleList(parser, parseTemplateParameter));
  const declarations: Declaration[] = [];
  parseInner(declarations);
  parser.templateParameters = templateParameters;
  typeNames.leaveScope();
  leaveNesting(parser);

  const [declaration, ...friends] = declarations;
  if (!declaration) return;
  if (!canBeTemplated(declaration)) throw new ParseError('unexpectedToken', keyword, { found: keyword.text });
  const { name, scope, templateArguments, line, column } = {
    scope: EMPTY_SCOPE,
    templateArguments: undefined,
    ...declaration,
  };
  if (declaration.kind === 'record' || declaration.kind === 'typedef') typeNames.declareName(name, true);
  output.push({ kind: 'template', scope, name, templateArguments, parameters, declaration, friends, line, column });
}

/** list-item = initializer-clause "..."? */
export function parseListItem(parser: Parser): Expression {
  const start = parser.index;
  const pattern = parseInitializerClause(parser);
  if (parser.token.text !== '...' || !parser.isCpp) return pattern;
  const names = parser.tokens.slice(start, parser.index).map(({ text }) => text);
  const { line, column } = readToken(parser);
  return { kind: 'packExpansion', pattern, names, index: null, line, column };
}
