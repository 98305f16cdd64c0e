/** In `c`, the C++ keywords are plain identifiers and a tag needs its `struct`, `union` or `enum`. */
export type Dialect = 'c' | 'c++';

export type TemplateKind = 'type' | 'function';

/** The predeclared names that parsing depends on. Macros are tokenised once per `macros` object, so keep it constant. */
export interface HeaderSymbols {
  /** Replacement text by macro head: `{ HIGH: '0x1', 'sq(x)': '((x)*(x))' }`. */
  macros: Readonly<Record<string, string>>;
  typeNames: readonly string[];
  /** The types inside each class and namespace. */
  nestedTypeNames?: ReadonlyMap<string, ReadonlySet<string>>;
  templateKinds?: ReadonlyMap<string, TemplateKind>;
}

export interface SyntaxEnvironment {
  dialect: Dialect;
  /** What is in scope before the first line. */
  predefined: readonly HeaderSymbols[];
  /** A subset of `predefined` that other environments also have. Its macros are indexed once per array. */
  shared?: readonly HeaderSymbols[];
  /** Returns the symbols of `headerName` and of the headers that it includes, or undefined if it is unavailable. */
  resolveHeader(headerName: string): readonly HeaderSymbols[] | undefined;
  /** Returns the header that declares the type or macro `name`, so that an error can suggest the `#include`. */
  findDeclaringHeader?(name: string): string | undefined;
  /** Omits invalid tokens, missing headers and the statements that have an error, for a source that is being typed. */
  isTolerant?: boolean;
}
