import type { Declaration, FunctionDeclaration, RecordDeclaration, TypeNode } from '../c/syntax';

export interface Signature {
  parameters: { name: string; typeText: string; isOptional: boolean }[];
  isVoid: boolean;
}

/** A declared name, with the metadata for completion. */
export interface CodeSymbol {
  name: string;
  kind: 'variable' | 'constant' | 'function' | 'type';
  /** The named type of a variable, of its elements, of a function's result, or that a type derives from. */
  typeName?: string;
  /** True for a variable whose members follow a dot. */
  isObject?: boolean;
  /** A variable's or a macro's value, if it is one number or name. */
  valueText?: string;
  signature?: Signature;
  members?: CodeSymbol[];
  isPrivate?: boolean;
}

function findTypeName(type: TypeNode): string | undefined {
  if (type.kind === 'array') return findTypeName(type.element);
  if (type.kind === 'pointer' || type.kind === 'reference') return findTypeName(type.target);
  return type.kind === 'named' ? type.name : undefined;
}

function formatType(type: TypeNode): string {
  if (type.kind === 'array') return `${formatType(type.element)}[]`;
  if (type.kind === 'pointer') return `${formatType(type.target)}*`;
  if (type.kind === 'reference') return formatType(type.target);
  return 'name' in type ? type.name : type.kind;
}

function createSignature({ type }: FunctionDeclaration): Signature {
  const parameters = type.parameters.map((parameter) => {
    const typeText = formatType(parameter.type);
    return { name: parameter.name ?? typeText, typeText, isOptional: parameter.defaultValue !== null };
  });
  if (type.isVariadic) parameters.push({ name: '…', typeText: '', isOptional: true });
  return { parameters, isVoid: formatType(type.returnType) === 'void' };
}

export function createVariableSymbol(name: string, type: TypeNode): CodeSymbol {
  const isObject = (type.kind === 'reference' ? type.target : type).kind === 'named';
  return { name, kind: type.isConst ? 'constant' : 'variable', typeName: findTypeName(type), isObject };
}

function listRecordMembers({ members }: RecordDeclaration): CodeSymbol[] {
  return (members ?? []).flatMap(({ access, declaration }) =>
    listDeclaredSymbols(declaration).map((symbol) => ({ ...symbol, isPrivate: access !== 'public' })),
  );
}

/** Returns the names that `declaration` adds to its scope. */
export function listDeclaredSymbols(declaration: Declaration): CodeSymbol[] {
  if (declaration.kind === 'staticAssert' || ('scope' in declaration && declaration.scope.length > 0)) return [];
  const { name } = declaration;
  switch (declaration.kind) {
    case 'variable': {
      const { initializer, type } = declaration;
      const numberText = initializer?.kind === 'integer' ? String(initializer.value) : undefined;
      const valueText = initializer?.kind === 'name' ? initializer.name : numberText;
      return [{ ...createVariableSymbol(name, type), valueText }];
    }
    case 'function':
      return [
        {
          name,
          kind: 'function',
          typeName: findTypeName(declaration.type.returnType),
          signature: createSignature(declaration),
        },
      ];
    case 'typedef':
      return [{ name, kind: 'type', typeName: findTypeName(declaration.type) }];
    case 'record':
      return [{ name, kind: 'type', typeName: declaration.base?.type.name, members: listRecordMembers(declaration) }];
    case 'enum': {
      const members = (declaration.enumerators ?? []).map((item): CodeSymbol => ({
        name: item.name,
        kind: 'constant',
      }));
      return declaration.isScoped ? [{ name, kind: 'type', members }] : [{ name, kind: 'type' }, ...members];
    }
    case 'namespace':
      return [{ name, kind: 'constant', members: declaration.declarations.flatMap(listDeclaredSymbols) }];
    case 'template':
      return listDeclaredSymbols(declaration.declaration);
    case 'using':
      return [];
  }
}

/** `head` is a macro's name with any parameter list, such as `sq(x)`. */
export function createMacroSymbol(head: string, valueText: string): CodeSymbol {
  const [name = '', ...parameterNames] = head.match(/\w+/g) ?? [];
  if (!head.includes('(')) return { name, kind: 'constant', valueText };
  const parameters = parameterNames.map((parameterName) => ({ name: parameterName, typeText: '', isOptional: false }));
  return { name, kind: 'function', signature: { parameters, isVoid: false } };
}
