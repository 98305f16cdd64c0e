import type { NativeHandler } from '../native-library';
import type { SourceFile } from '../syntax';
import type { CType, Profile } from '../types';
import type { Instruction } from './instruction';
import type { ScalarKind } from './scalar-kind';

export interface NativeCallSite<Context> {
  run: NativeHandler<Context>;
  isIdempotent: boolean;
  argumentRegisters: number[];
  argumentInfos: readonly { type: CType; isConstant?: boolean; isTemporary?: boolean }[];
  thisRegister: number;
  /** Receives a scalar result, or holds the address at which an object result is built. */
  resultRegister: number;
  /** Null when the function returns nothing or an object. */
  resultKind: ScalarKind | null;
  /** Converts to `resultKind`, unless that is 64 bits wide. */
  convertResult: ((value: number) => number) | null;
}

/** A range of memory that pointers may not leave. */
export interface MemoryObject {
  offset: number;
  size: number;
}

export interface VariableInfo {
  name: string;
  type: CType;
  /** `index` is a register, an address, or an offset in the function's frame. */
  storage: 'register' | 'static' | 'frame';
  index: number;
  /** The code addresses at which a local is in scope, with the end excluded. */
  scopeStart: number;
  scopeEnd: number;
}

/** Every function has registers of its own, its window. A recursive call saves the window and a return restores it. */
export interface FunctionInfo {
  name: string;
  className?: string;
  line: number;
  entry: Instruction;
  /** The first register, which holds the return address while the function is active. The parameters follow. */
  windowStart: number;
  windowSize: number;
  /** How many of the window's first registers can hold a value that is needed after one of the function's calls. */
  liveRegisterCount: number;
  /** In registers. */
  parameterCount: number;
  /** What a call takes of the real target's stack. */
  stackByteCount: number;
  /** Holds the address of the frame: the memory of those locals that do not fit a register. */
  frameRegister: number;
  frameSize: number;
  frameObjects: MemoryObject[];
  variables: VariableInfo[];
}

/** Compiled, immutable and reusable by any number of machines. */
export interface Program<Context> {
  profile: Profile;
  /** The files beside the main one, by which `decodeLine` reads the lines of instructions and machines. */
  files: readonly SourceFile[];
  instructions: readonly Instruction[];
  /** The `Call`, followed by `ResumeHost`, through which the host calls a function. It first calls the startup code. */
  trampoline: Instruction;
  /** The initial registers: constants, globals and the functions' windows. */
  registerValues: readonly number[];
  constantsByRegister: ReadonlyMap<number, number>;
  globalRegisters: number[];
  /** The initial memory up to the stack. */
  staticBytes: Uint8Array;
  staticObjects: MemoryObject[];
  /** String literals lie below this address. */
  literalEndAddress: number;
  /** The RAM that globals and strings take on the real target. */
  globalByteCount: number;
  /** A function pointer is an index in this list, plus 1. */
  functions: FunctionInfo[];
  /** By interrupt vector, the function pointer of its handler, or 0. */
  vectorTable: readonly number[];
  hasOwnMain: boolean;
  nativeCallSites: NativeCallSite<Context>[];
  globals: VariableInfo[];
  /** The lines at which a step or a breakpoint can stop. */
  stepLines: ReadonlySet<number>;
}
