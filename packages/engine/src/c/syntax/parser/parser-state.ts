import type { FunctionDeclaration, TemplateParameter } from '../ast';
import type { HeaderSymbols, SyntaxEnvironment } from '../environment';
import type { Token } from '../lexer/token';
import { TypeNames } from './type-names';

/** A method's body may use types that its class declares later, so it is parsed after the class. */
interface DeferredBody {
  declaration: FunctionDeclaration;
  tokenIndex: number;
  templateParameters: readonly TemplateParameter[];
}

/** The state of the recursive-descent parser, which each of its functions takes. */
export interface Parser {
  /** They end with an `end` token, which the cursor never passes. */
  readonly tokens: readonly Token[];
  /** The cursor: `tokens[index]`. */
  token: Token;
  index: number;
  readonly environment: SyntaxEnvironment;
  readonly isCpp: boolean;
  readonly typeNames: TypeNames;
  /** `struct`, `union` or `enum` by tag. */
  readonly tagKeywords: Map<string, string>;
  /** The variables so far whose type has a name, and may so be a class. */
  readonly variableNames: Set<string>;
  /** The name of the class whose members are being parsed. */
  recordName: string | null;
  /** The value of `__func__`. */
  functionName: string;
  deferredBodies: DeferredBody[];
  hasCLinkage: boolean;
  /** The parameters of the template whose name and signature are being parsed. Null in its body. */
  templateParameters: readonly TemplateParameter[] | null;
  /** The index of the `>` or `>>` that ends the innermost template arguments, or -1. */
  closingAngleIndex: number;
  /** The first half of the `>>` at the cursor has been read. */
  isAngleSplit: boolean;
  nestingDepth: number;
  elseIfDepth: number;
  /** The operators of the current statement or declarator, which bound the depth of its tree. */
  operatorCount: number;
  anonymousCount: number;
  /** A tolerant parser reads tokens again after each error, so this bounds its work. */
  remainingRecoveryCount: number;
}

export function createParser(
  tokens: readonly Token[],
  environment: SyntaxEnvironment,
  headers: Iterable<HeaderSymbols>,
): Parser {
  const isCpp = environment.dialect === 'c++';
  return {
    tokens,
    token: tokens[0],
    index: 0,
    environment,
    isCpp,
    typeNames: new TypeNames(headers),
    tagKeywords: new Map(),
    variableNames: new Set(),
    recordName: null,
    functionName: '',
    deferredBodies: [],
    hasCLinkage: !isCpp,
    templateParameters: null,
    closingAngleIndex: -1,
    isAngleSplit: false,
    nestingDepth: 0,
    elseIfDepth: 0,
    operatorCount: 0,
    anonymousCount: 0,
    remainingRecoveryCount: 50,
  };
}
