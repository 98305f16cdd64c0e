import type { Initializer, TypeNode, VariableDeclaration } from '../ast';
import { ParseError } from '../parse-error';
import type { Declarator } from './declarator-parser';
import { ExpressionParser } from './expression-parser';
import { getStorageClass, type Specifiers } from './specifier-parser';

function addConst(type: TypeNode): TypeNode {
  return type.kind === 'array' ? { ...type, element: addConst(type.element) } : { ...type, isConst: true };
}

/** Variables and fields, with their initializers. */
export abstract class VariableParser extends ExpressionParser {
  protected createVariable(declarator: Declarator, specifiers: Specifiers): VariableDeclaration {
    const { modifiers } = specifiers;
    const isConstexpr = modifiers.includes('constexpr');
    if (declarator.type.kind === 'named') this.variableNames.add(declarator.name);
    // In C, fields have a namespace of their own.
    if (this.isCpp || this.recordName === null) this.typeNames.declareName(declarator.name, false);
    return {
      kind: 'variable',
      scope: declarator.scope,
      name: declarator.name,
      type: isConstexpr ? addConst(declarator.type) : declarator.type,
      storage: getStorageClass(specifiers),
      isConstexpr,
      isMutable: modifiers.includes('mutable'),
      isProgmem: declarator.isProgmem || modifiers.includes('progmem'),
      bitWidth: null,
      initializer: null,
      line: declarator.line,
      column: declarator.column,
    };
  }

  protected parseInitializer(): Initializer | null {
    if (this.acceptToken('=')) return this.parseInitializerClause();
    return this.isCpp ? this.parseDirectInitializer() : null;
  }

  /** Parses what follows the declarator. */
  protected parseVariable(declarator: Declarator, specifiers: Specifiers, isField: boolean): VariableDeclaration {
    const { name, type } = declarator;
    const isFunctionMeant = name === 'main' || (type.kind === 'builtin' && type.name === 'void');
    if (isFunctionMeant && this.token.text === '{') throw new ParseError('missingParameterList', declarator, { name });
    const variable = this.createVariable(declarator, specifiers);
    if (isField && this.acceptToken(':')) variable.bitWidth = this.parseConditional();
    const initializer = this.parseInitializer();
    if (!initializer && this.token.kind === 'identifier' && this.token.line === declarator.line) {
      throw new ParseError('spaceInName', declarator, { first: name, second: this.token.text });
    }
    const isScalar = initializer && initializer.kind !== 'initializerList' && initializer.kind !== 'string';
    if (isScalar && type.kind === 'array' && this.token.text === ',') {
      throw new ParseError('listNeedsBraces', initializer);
    }
    if (isScalar) this.rejectDecimalComma();
    variable.initializer = initializer;
    return variable;
  }

  /** `float volts = 3,3;` reads as a second variable named `3`. */
  private rejectDecimalComma(): void {
    if (this.token.text !== ',' || this.peekToken(-1).kind !== 'number') return;
    if (/^\d+[fFuUlL]*$/.test(this.peekToken(1).text)) throw new ParseError('commaInNumber', this.token);
  }

  /** Parses the type and name of the variable in a condition or a range-for. */
  protected parseSingleVariable(): VariableDeclaration {
    const specifiers = this.parseSpecifiers(null);
    if (!specifiers.type) throw this.createUnknownTypeError();
    return this.createVariable(this.parseDeclarator(specifiers.type, 'named'), specifiers);
  }
}
