import type { NativeFunction, NativeRegister } from '../native-library';
import type { SourcePosition } from '../syntax';
import type { CType } from '../types';
import type { ConstantValue, Expression, FunctionAddress } from './expressions';
import type { Block, Statement } from './statements';

export interface Variable {
  /** Empty for a variable that the compiler made. */
  name: string;
  type: CType;
  /** An `extern` variable has been declared and not defined. */
  storage: 'local' | 'static' | 'extern' | 'literal' | 'library';
  position: SourcePosition;
  /** A scalar lives in a register unless this is set. */
  isAddressTaken: boolean;
  /** It would lie in flash memory on the real board, and so takes no RAM. */
  isInFlash: boolean;
  isVolatile: boolean;
  constantValue: ConstantValue | null;
  initialBytes: readonly number[] | null;
  /** The object in which this variable is built when its copy is elided, or its definition in another file. */
  alias: Expression | null;
}

export interface FunctionDefinition {
  /** `this` and the address of an object result come first, and the list of variadic arguments last. */
  parameters: Variable[];
  body: Block;
  line: number;
  endLine: number;
  /** Other translation units may have a copy. */
  isInline?: boolean;
}

export type NativeImplementation = Omit<NativeFunction<never>, 'signature'>;

/** A function that has neither a definition nor a native implementation has only been declared. */
export interface Callable {
  kind: 'callable';
  name: string;
  className?: string;
  /** What the function leaves in a register: void for an object, which it builds at an address that it is given. */
  resultType: CType;
  isConstexpr: boolean;
  definition: FunctionDefinition | null;
  native: NativeImplementation | null;
}

export interface StaticInitializer {
  variable: Variable;
  expression: Expression;
}

/** A checked program, in which every conversion, construction and destruction is explicit. */
export interface CheckedProgram {
  literals: Variable[];
  globals: Variable[];
  /** These take no time, as on the real target. */
  constantInitializers: StaticInitializer[];
  /** The dynamic initializers, then the calls of `setup` and `loop`. */
  startup: Statement[];
  /** The call of `main`. */
  exitCode: Expression | null;
  /** By vector number. */
  interruptHandlers: (FunctionAddress | null)[];
  /** The registers that a pointer may lead to. Empty unless the program makes such a pointer. */
  addressableRegisters: readonly NativeRegister<never>[];
}
