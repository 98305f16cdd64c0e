import type { Expression, Label, Variable } from '../ir';
import { getNextObjectOffset } from '../machine/address-space';
import { Opcode } from '../machine/opcodes';
import type { MemoryObject, VariableInfo } from '../machine/program';
import { type CType, getByteSize, isWideType, roundUp } from '../types';
import { type Assembler, type CodeLabel, createCodeLabel } from './assembler';
import { type Allocation, fitsRegister, getRegisterCount, type ProgramBuilder } from './program-builder';

/** A function's registers are numbered from here until its size is known, and are then moved behind the constants. */
export const PROVISIONAL_WINDOW_START = 0x30000000;

/** Where `break` or `continue` leads, and how many destructors stay pending there. */
export interface JumpTarget {
  label: CodeLabel;
  destructorCount: number;
}

export interface PendingTemporary {
  destructor: Expression;
  /** The frame offset of a byte that is set if a conditional branch built the temporary. */
  flagOffset: number | null;
}

/** The registers, frame and pending work of the function that is being emitted. */
export class FunctionBuilder {
  readonly program: ProgramBuilder;
  readonly assembler: Assembler;
  readonly resultType: CType;
  /** The first register holds the return address. */
  nextRegister = PROVISIONAL_WINDOW_START + 1;
  windowSize = 1;
  liveRegisterCount = 1;
  frameRegister = 0;
  frameSize = 0;
  readonly frameObjects: MemoryObject[] = [];
  /** The bytes of named frame variables that are in scope, and the most that ever are. */
  namedByteCount = 0;
  maxNamedByteCount = 0;
  readonly variables: VariableInfo[] = [];
  /** The destructors of the variables in scope. */
  readonly destructors: Expression[] = [];
  /** The temporaries of the full expressions that are being emitted. */
  readonly temporaries: PendingTemporary[] = [];
  conditionalDepth = 0;
  breakTarget: JumpTarget | null = null;
  continueTarget: JumpTarget | null = null;
  callCount = 0;
  assignmentCount = 0;
  readonly functionIndex: number;
  private readonly allocations = new Map<Variable, Allocation>();
  private readonly codeLabels = new Map<Label, CodeLabel>();
  private lastTemporaryObject: MemoryObject | null = null;

  constructor(program: ProgramBuilder, functionIndex: number, resultType: CType) {
    this.functionIndex = functionIndex;
    this.program = program;
    this.assembler = program.assembler;
    this.resultType = resultType;
  }

  /** Returns a register, or a pair for a 64-bit `type`, that is free again when the statement ends. */
  allocateRegister(type?: CType): number {
    const register = this.nextRegister;
    this.nextRegister += type ? Math.max(1, getRegisterCount(type)) : 1;
    this.windowSize = Math.max(this.windowSize, this.nextRegister - PROVISIONAL_WINDOW_START);
    return register;
  }

  /** Returns a frame offset. Adjacent unnamed objects share their bounds, which makes entering the frame cheaper. */
  allocateFrameBytes(size: number, isNamed: boolean): number {
    const { profile } = this.program;
    const object = (!isNamed && this.lastTemporaryObject) || { offset: this.frameSize, size: 0 };
    if (object !== this.lastTemporaryObject) this.frameObjects.push(object);
    this.lastTemporaryObject = isNamed ? null : object;
    object.size = roundUp(object.size, profile.maxAlignment) + size;
    this.frameSize = getNextObjectOffset(object, profile);
    if (isNamed) this.namedByteCount += size;
    this.maxNamedByteCount = Math.max(this.maxNamedByteCount, this.namedByteCount);
    return object.offset + object.size - size;
  }

  allocateVariable(variable: Variable): Allocation {
    if (variable.storage !== 'local') return this.program.getStaticAllocation(variable);
    const allocation: Allocation = fitsRegister(variable)
      ? { storage: 'register', index: this.allocateRegister(variable.type) }
      : { storage: 'frame', index: this.allocateFrameBytes(getByteSize(variable.type), variable.name !== '') };
    this.allocations.set(variable, allocation);
    return allocation;
  }

  bindVariable(variable: Variable, register: number): void {
    this.allocations.set(variable, { storage: 'register', index: register });
  }

  getAllocation(variable: Variable): Allocation {
    return this.allocations.get(variable) ?? this.program.getStaticAllocation(variable);
  }

  getCodeLabel(label: Label): CodeLabel {
    const codeLabel = this.codeLabels.get(label) ?? createCodeLabel();
    this.codeLabels.set(label, codeLabel);
    return codeLabel;
  }

  emitMove(target: number, source: number, type: CType): void {
    if (target === source) return;
    for (let index = 0; index < getRegisterCount(type); index++) {
      this.assembler.emit(Opcode.Move, [target + index, source + index]);
    }
  }

  /** Returns a new register with the value of `source`. */
  emitCopy(source: number, type: CType): number {
    const copy = this.allocateRegister(type);
    this.emitMove(copy, source, type);
    return copy;
  }

  emitReturn(valueRegister: number): void {
    if (isWideType(this.resultType)) this.assembler.emitFreeMove(this.program.wideResultRegister, valueRegister + 1);
    this.assembler.emit(Opcode.Return, [valueRegister, PROVISIONAL_WINDOW_START]);
  }
}
