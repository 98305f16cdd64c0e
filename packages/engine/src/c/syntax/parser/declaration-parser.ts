import type {
  BlockStatement,
  Declaration,
  FunctionDeclaration,
  FunctionTypeNode,
  MemberInitializer,
  TypeNode,
} from '../ast';
import { ParseError } from '../parse-error';
import type { Declarator } from './declarator-parser';
import { getStorageClass, type Specifiers } from './specifier-parser';
import { createBuiltinType, EMPTY_SCOPE } from './type-nodes';
import { VariableParser } from './variable-parser';

export type DeclarationContext = 'file' | 'block' | 'member';

/** A method's body may use types that its class declares later, so it is parsed after the class. */
export interface DeferredBody {
  declaration: FunctionDeclaration;
  tokenIndex: number;
}

const SPECIAL_DEFINITIONS = new Map<string, FunctionDeclaration['specialDefinition']>([
  ['0', 'pure'],
  ['default', 'default'],
  ['delete', 'delete'],
]);

/** Whole declarations, and the parts that are specific to functions and type aliases. */
export abstract class DeclarationParser extends VariableParser {
  protected deferredBodies: DeferredBody[] = [];
  protected hasCLinkage = !this.isCpp;

  protected abstract parseBlock(): BlockStatement;

  /** Parses one declaration with its semicolon or body, and appends what it declares to `output`. */
  protected parseDeclaration(output: Declaration[], context: DeclarationContext): void {
    this.operatorCount = 0;
    if (this.isAtKeyword('using')) return this.parseUsing(output);
    if (this.token.text === 'static_assert') return this.parseStaticAssert(output);
    const specifiers = this.parseSpecifiers(output);
    if (!specifiers.type) output.push(this.parseUntypedFunction(specifiers, context));
    else if (this.acceptToken(';')) this.declareAnonymousMember(output, specifiers, context);
    else this.parseDeclarators(output, specifiers, specifiers.type, context);
  }

  protected parseFunctionBody(declaration: FunctionDeclaration): void {
    const { functionName, recordName } = this;
    this.functionName = declaration.name;
    this.recordName = null;
    this.typeNames.enterRecordScope(declaration.scope);
    for (const { name } of declaration.type.parameters) if (name) this.typeNames.declareName(name, false);
    if (this.acceptToken(':')) {
      do declaration.memberInitializers.push(this.parseMemberInitializer());
      while (this.acceptToken(','));
    }
    declaration.body = this.parseBlock();
    this.typeNames.leaveScope();
    this.functionName = functionName;
    this.recordName = recordName;
  }

  private parseDeclarators(
    output: Declaration[],
    specifiers: Specifiers,
    baseType: TypeNode,
    context: DeclarationContext,
  ): void {
    do {
      this.operatorCount = 0;
      const isPadding = context === 'member' && this.token.text === ':';
      const declarator = this.parseDeclarator(baseType, isPadding ? 'abstract' : 'named');
      const { type } = declarator;
      if (specifiers.modifiers.includes('typedef')) {
        this.declareTypedef(output, declarator);
      } else if (type.kind === 'function') {
        const declaration = this.parseFunctionHead(declarator, type, specifiers);
        output.push(declaration);
        if (this.parseFunctionEnd(declaration, context)) return;
      } else {
        output.push(this.parseVariable(declarator, specifiers, context === 'member'));
      }
    } while (this.acceptToken(','));
    // In C, gcc lets the last field of a record go without its semicolon.
    if (this.isCpp || context !== 'member' || this.token.text !== '}') this.expectSemicolon();
  }

  /** A record with neither a tag nor a declarator puts its fields into the record around it. */
  private declareAnonymousMember(output: Declaration[], specifiers: Specifiers, context: DeclarationContext): void {
    const { type } = specifiers;
    const record = output[output.length - 1];
    if (type?.kind !== 'named' || record?.kind !== 'record' || !record.isAnonymous || record.name !== type.name) return;
    if (context !== 'member') throw new ParseError('unsupported.anonymousUnions', type);
    const { line, column } = type;
    output.push(
      this.createVariable({ scope: EMPTY_SCOPE, name: '', type, isProgmem: false, line, column }, specifiers),
    );
  }

  private declareTypedef(
    output: Declaration[],
    { name, type, line, column }: Omit<Declarator, 'scope' | 'isProgmem'>,
  ): void {
    this.typeNames.declareName(name, true);
    if (type.kind === 'named') this.typeNames.declareAlias(name, type.name);
    output.push({ kind: 'typedef', name, type, line, column });
  }

  private parseUsing(output: Declaration[]): void {
    const keyword = this.readToken();
    if (this.acceptToken('namespace')) {
      // The Uno's `std` is empty, so naming it changes nothing.
      if (!this.acceptToken('std')) throw new ParseError('unsupported.namespaces', keyword);
    } else {
      const { text: name, line, column } = this.expectName();
      if (this.token.text === '::') throw new ParseError('unsupported.keyword', keyword, { name: `using ${name}::` });
      this.expectToken('=');
      this.declareTypedef(output, { name, type: this.parseTypeId(), line, column });
    }
    this.expectSemicolon();
  }

  private parseStaticAssert(output: Declaration[]): void {
    const { line, column } = this.readToken();
    this.expectToken('(');
    const condition = this.parseAssignment();
    const bytes = this.acceptToken(',') ? this.parseStringLiteral().bytes : [];
    this.expectClosingBracket(')');
    this.expectSemicolon();
    output.push({
      kind: 'staticAssert',
      condition,
      message: new TextDecoder().decode(Uint8Array.from(bytes)),
      line,
      column,
    });
  }

  /** Parses a constructor, a destructor, a conversion operator, or an old-style `main() {}` that returns int. */
  private parseUntypedFunction(specifiers: Specifiers, context: DeclarationContext): FunctionDeclaration {
    const startIndex = this.index;
    const scope = this.parseScope();
    const className = this.isCpp ? (scope[scope.length - 1] ?? this.recordName) : null;
    const { kind, text, line, column } = this.token;
    const declarator: Declarator = {
      scope,
      name: text,
      type: createBuiltinType('void', this.token),
      isProgmem: false,
      line,
      column,
    };
    const isCall = kind === 'identifier' && this.peekToken(1).text === '(';
    let role: FunctionDeclaration['role'] = 'function';
    this.readToken();
    if (className && text === '~') {
      role = 'destructor';
      declarator.name += className;
      this.expectToken(className);
    } else if (className && text === 'operator') {
      role = 'conversion';
      declarator.type = this.parseRequiredType();
      this.parsePointerOperators(declarator);
    } else if (isCall && text === className) {
      role = 'constructor';
    } else if (isCall && context !== 'block') {
      declarator.type = createBuiltinType('int', declarator);
    } else {
      this.seekToken(startIndex);
      const isVariable = kind === 'identifier' && ['=', ';', '['].includes(this.peekToken(1).text);
      throw isVariable
        ? new ParseError('missingVariableType', declarator, { name: text })
        : this.createUnknownTypeError();
    }
    this.typeNames.enterRecordScope(scope);
    const declaration = this.parseFunctionHead(declarator, this.parseFunctionType(declarator.type), specifiers);
    this.typeNames.leaveScope();
    declaration.role = role;
    if (!this.parseFunctionEnd(declaration, context)) this.expectSemicolon();
    return declaration;
  }

  private parseFunctionHead(
    declarator: Declarator,
    type: FunctionTypeNode,
    specifiers: Specifiers,
  ): FunctionDeclaration {
    const { modifiers } = specifiers;
    let isOverride = false;
    while (this.token.text === 'override' || this.token.text === 'final') {
      if (this.readToken().text === 'override') isOverride = true;
    }
    const specialDefinition = (this.token.text === '=' && SPECIAL_DEFINITIONS.get(this.peekToken(1).text)) || null;
    if (specialDefinition) this.seekToken(this.index + 2);
    return {
      kind: 'function',
      role: 'function',
      scope: declarator.scope,
      name: declarator.name,
      type,
      storage: getStorageClass(specifiers),
      isConstexpr: modifiers.includes('constexpr'),
      isInline: modifiers.includes('inline') || modifiers.includes('constexpr'),
      hasCLinkage: this.hasCLinkage,
      isExplicit: modifiers.includes('explicit'),
      isVirtual: modifiers.includes('virtual'),
      isOverride,
      specialDefinition,
      memberInitializers: [],
      body: null,
      line: declarator.line,
      column: declarator.column,
    };
  }

  /** Parses or defers the function's body, and returns false if it has none. */
  private parseFunctionEnd(declaration: FunctionDeclaration, context: DeclarationContext): boolean {
    const { text } = this.token;
    const { name } = declaration;
    if (text !== '{' && (text !== ':' || declaration.role !== 'constructor')) {
      if (context === 'block' || text === ',') return false;
      if (text !== ';') {
        throw this.createMissingTokenError(context === 'file' ? 'missingFunctionBody' : 'missingSemicolon', '{');
      }
      if (this.peekToken(1).text === '{') throw new ParseError('semicolonBeforeBody', this.token, { name });
      return false;
    }
    if (context === 'block') {
      throw new ParseError(this.isCpp ? 'nestedFunction' : 'unsupported.nestedFunctions', declaration, { name });
    }
    if (context === 'file') this.parseFunctionBody(declaration);
    else this.deferFunctionBody(declaration);
    return true;
  }

  private deferFunctionBody(declaration: FunctionDeclaration): void {
    declaration.isInline = true;
    this.deferredBodies.push({ declaration, tokenIndex: this.index });
    while (this.acceptToken(':') || this.acceptToken(',')) {
      this.parseQualifiedName();
      if (this.token.text === '(' || this.token.text === '{') this.skipBrackets();
    }
    if (this.token.text !== '{') this.expectToken('{');
    this.skipBrackets();
  }

  private parseMemberInitializer(): MemberInitializer {
    const { line, column } = this.token;
    const { name } = this.parseQualifiedName();
    this.operatorCount = 0;
    const initializer = this.parseDirectInitializer();
    if (!initializer) throw this.createMissingTokenError('expectedToken', '(');
    return { name, initializer, line, column };
  }
}
