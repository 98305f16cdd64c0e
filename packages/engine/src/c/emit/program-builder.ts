import { throwCompileError } from '../compile-error';
import type { Callable, FunctionDefinition, Variable } from '../ir';
import { FIRST_ADDRESS, getNextObjectOffset } from '../machine/address-space';
import type { MemoryObject, NativeCallSite, VariableInfo } from '../machine/program';
import { roundToNumber } from '../machine/wide-integer';
import type { NativeRegister } from '../native-library';
import type { SourcePosition } from '../syntax';
import { type CType, getByteSize, isCompositeType, isWideType, type Profile } from '../types';
import { Assembler, type CostModel } from './assembler';

export type Allocation = Pick<VariableInfo, 'storage' | 'index'>;

export interface FunctionEntry {
  callable: Callable;
  definition: FunctionDefinition;
}

export function getRegisterCount(type: CType): number {
  if (type.kind === 'void') return 0;
  return isWideType(type) ? 2 : 1;
}

export function fitsRegister(variable: Variable): boolean {
  return !variable.isAddressTaken && !isCompositeType(variable.type) && variable.initialBytes === null;
}

export function createVariableInfo({ name, type }: Variable, allocation: Allocation, scopeStart: number): VariableInfo {
  const { storage, index } = allocation;
  return { name, type, storage, index, scopeStart, scopeEnd: Infinity };
}

/** What all functions of a program share: the code, the constants, the static variables and the function table. */
export class ProgramBuilder {
  readonly profile: Profile;
  readonly assembler: Assembler;
  readonly registers: number[] = [];
  /** Carries the second register of a 64-bit result from a return to its call. */
  readonly wideResultRegister = this.addRegister();
  readonly constantsByRegister = new Map<number, number>();
  readonly globalRegisters: number[] = [];
  /** The variable whose constant initializer is being emitted, or null for code that runs. */
  initializedVariable: Variable | null = null;
  readonly staticObjects: MemoryObject[] = [];
  staticEndAddress = FIRST_ADDRESS;
  /** The functions that emitted code refers to, in order of first use. */
  readonly functionEntries: FunctionEntry[] = [];
  readonly nativeCallSites: NativeCallSite<never>[] = [];
  private readonly staticsByUser = new Map<Variable | null, Set<Variable>>();
  readonly staticAllocations = new Map<Variable, Allocation>();
  private readonly constantRegisters = new Map<number | string, number>();
  private readonly functionPointers = new Map<FunctionDefinition, number>();

  constructor(
    profile: Profile,
    costModel: CostModel,
    readonly addressableRegisters: readonly NativeRegister<never>[],
  ) {
    this.profile = profile;
    this.assembler = new Assembler(costModel);
  }

  addRegister(value = 0): number {
    return this.registers.push(value) - 1;
  }

  getConstantRegister(value: number | bigint, isWide = false): number {
    // A Map does not distinguish -0 from 0.
    const key = isWide ? `${value}L` : Object.is(value, -0) ? '-0' : Number(value);
    let register = this.constantRegisters.get(key);
    if (register === undefined) {
      const nearest = roundToNumber(value);
      register = this.addRegister(nearest);
      if (isWide) this.addRegister(typeof value === 'bigint' ? Number(value - BigInt(nearest)) : 0);
      this.constantRegisters.set(key, register);
      this.constantsByRegister.set(register, nearest);
    }
    return register;
  }

  getStaticAllocation(variable: Variable): Allocation {
    const statics = this.staticsByUser.get(this.initializedVariable) ?? new Set();
    this.staticsByUser.set(this.initializedVariable, statics.add(variable));
    return this.reserveStatic(variable);
  }

  /** Returns the static variables that a linker keeps: those that code uses, and those that their initializers name. */
  listUsedStatics(): Variable[] {
    const statics = new Set(this.staticsByUser.get(null));
    statics.forEach((user) => this.staticsByUser.get(user)?.forEach((variable) => statics.add(variable)));
    return Array.from(statics);
  }

  /** Gives `variable` its storage without counting it as used. */
  reserveStatic(variable: Variable): Allocation {
    let allocation = this.staticAllocations.get(variable);
    if (!allocation) {
      allocation = this.allocateStatic(variable);
      this.staticAllocations.set(variable, allocation);
    }
    return allocation;
  }

  getFunctionPointer(callable: Callable, position: SourcePosition): number {
    const definition = callable.definition ?? throwCompileError(position, 'undefinedFunction', { name: callable.name });
    let pointer = this.functionPointers.get(definition);
    if (pointer === undefined) {
      // Pointer 1 is the startup code.
      pointer = this.functionEntries.push({ callable, definition }) + 1;
      this.functionPointers.set(definition, pointer);
    }
    return pointer;
  }

  private allocateStatic(variable: Variable): Allocation {
    if (variable.storage === 'extern') {
      throwCompileError(variable.position, 'undefinedVariable', { name: variable.name });
    }
    if (fitsRegister(variable)) {
      const index = this.registers.length;
      for (let count = getRegisterCount(variable.type); count > 0; count--) {
        this.globalRegisters.push(this.addRegister());
      }
      return { storage: 'register', index };
    }
    const object = { offset: this.staticEndAddress, size: getByteSize(variable.type) };
    this.staticObjects.push(object);
    this.staticEndAddress = getNextObjectOffset(object, this.profile);
    // The rest of the address space is for the stack and the heap.
    if (this.staticEndAddress > this.profile.addressLimit * 0.6) throwCompileError(variable.position, 'dataTooLarge');
    return { storage: 'static', index: object.offset };
  }
}
