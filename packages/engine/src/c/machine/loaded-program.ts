import type { Instruction } from './instruction';
import { type ArgumentMove, type LoadedInstruction, loadInstruction } from './loaded-instruction';
import { Opcode } from './opcodes';
import type { FunctionInfo, Program } from './program';
import { createRegisters, Register } from './register';
import { isolateRun, isRepetition, isRunEnd, sumRun } from './runs';
import { listSavedRegisters } from './saved-registers';
import { selectShortForm } from './short-forms';
import { createRegisterList, type RegisterList } from './value-stack';

/** One machine's registers, and the program's instructions linked to them. */
export class LoadedProgram {
  readonly registers: readonly Register[];
  /** The program's instructions by address, then the resolved calls. */
  readonly instructions: LoadedInstruction[];
  private readonly program: Program<never>;
  /** By function index, all of its registers. */
  private readonly windows: RegisterList[] = [];
  /** By the address of a call through a pointer, and then by the index of each function that it has called. */
  private readonly resolvedCalls: (LoadedInstruction[] | null)[];

  constructor(program: Program<never>) {
    this.program = program;
    const registers = (this.registers = createRegisters(program.registerValues));
    const instructions = (this.instructions = program.instructions.map((source) => loadInstruction(source, registers)));
    this.resolvedCalls = new Array<null>(instructions.length).fill(null);
    for (let address = 0; address < instructions.length; address++) {
      const instruction = instructions[address];
      const { opcode, b, jumpAddress, exitAddress } = instruction.source;
      instruction.next = this.getSuccessor(instruction);
      instruction.jumpTarget = instructions[jumpAddress];
      instruction.exitTarget = instructions[exitAddress];
      const functionPointer = opcode === Opcode.Call ? program.constantsByRegister.get(b) : undefined;
      if (functionPointer && program.functions[functionPointer - 1]) this.bindCall(address, functionPointer - 1);
      else if (opcode === Opcode.Jump) instruction.opcode = Opcode.NoOperation;
      else selectShortForm(instruction, program.constantsByRegister);
    }
    for (let address = instructions.length - 1; address >= 0; address--) sumRun(instructions[address], registers);
  }

  /**
   * Returns the `CallKnown` that is equivalent to the `Call` instruction `call` with its current function pointer, and
   * caches the two in its `jumpTarget` and `g`.
   */
  resolveCall(call: LoadedInstruction): LoadedInstruction {
    const functionIndex = call.b.value - 1;
    const callsByFunction = (this.resolvedCalls[call.source.address] ??= []);
    call.g = call.b.value | 0;
    return (call.jumpTarget = callsByFunction[functionIndex] ??= this.createResolvedCall(call, functionIndex));
  }

  /** Sets and returns `instruction.isolated`. */
  isolateInstruction(instruction: LoadedInstruction): LoadedInstruction {
    if (isRunEnd(instruction)) return (instruction.isolated = instruction);
    const copy = Object.assign(loadInstruction(instruction.source, this.registers), instruction);
    copy.next = this.getSuccessor(instruction);
    isolateRun(copy, this.registers);
    return (instruction.isolated = copy);
  }

  /** Whether a step in the run from `first` is on one of `lines`. */
  hasRunStepOn(first: LoadedInstruction, lines: ReadonlySet<number>): boolean {
    for (let instruction = first, count = first.runStepCount; count > 0; instruction = this.getSuccessor(instruction)) {
      if (!instruction.isStep && !isRepetition(instruction)) continue;
      if (lines.has(instruction.source.line)) return true;
      count--;
    }
    return false;
  }

  /** Returns the registers that the `CallKnown` instruction `call` saves if its callee is active. */
  getSavedRegisters(call: LoadedInstruction, savesWindow: boolean): RegisterList {
    const { registers, program } = this;
    const callee = program.functions[call.d];
    const { windowStart, windowSize } = callee;
    if (savesWindow) {
      return (this.windows[call.d] ??= createRegisterList(registers.slice(windowStart, windowStart + windowSize)));
    }
    const indexes = listSavedRegisters(program.instructions, call.source, callee);
    return (call.savedRegisters = createRegisterList(indexes.map((index) => registers[index])));
  }

  private getSuccessor(instruction: LoadedInstruction): LoadedInstruction {
    const { opcode, jumpAddress, nextAddress } = instruction.source;
    if (instruction.opcode === Opcode.CallKnown) {
      return this.instructions[this.program.functions[instruction.d].entry.address];
    }
    return this.instructions[opcode === Opcode.Jump ? jumpAddress : nextAddress] ?? instruction;
  }

  /** The new instruction runs after `call`, which has already been charged. */
  private createResolvedCall(call: LoadedInstruction, functionIndex: number): LoadedInstruction {
    const resolvedCall = loadInstruction(call.source, this.registers);
    resolvedCall.costCycles = 0;
    resolvedCall.isStep = false;
    this.bindCall(this.instructions.push(resolvedCall) - 1, functionIndex);
    sumRun(resolvedCall, this.registers);
    return resolvedCall;
  }

  private bindCall(address: number, functionIndex: number): void {
    const call = this.instructions[address];
    const { registers } = this;
    const callee = this.program.functions[functionIndex];
    call.opcode = Opcode.CallKnown;
    call.b = registers[callee.windowStart];
    call.c = registers[callee.frameRegister];
    call.d = functionIndex;
    call.e = callee.stackByteCount | 0;
    call.f = callee.frameSize | 0;
    call.g = address + 1;
    call.next = this.getSuccessor(call);
    call.exitTarget = this.instructions[call.source.nextAddress];
    call.argumentMoves = this.createArgumentMoves(call.source, callee);
  }

  private createArgumentMoves({ argumentRegisters }: Instruction, callee: FunctionInfo): ArgumentMove | null {
    const firstParameter = callee.windowStart + 1;
    const moves: Omit<ArgumentMove, 'nextMove'>[] = [];
    argumentRegisters.slice(0, callee.parameterCount).forEach((argumentIndex, position) => {
      const parameter = this.registers[firstParameter + position];
      let argument = this.registers[argumentIndex];
      // A function can pass itself one of its parameters that an earlier move overwrites.
      if (argumentIndex >= firstParameter && argumentIndex < firstParameter + position) {
        const copy = new Register(0);
        moves.unshift({ parameter: copy, argument });
        argument = copy;
      }
      if (argument !== parameter) moves.push({ parameter, argument });
    });
    return moves.reduceRight<ArgumentMove | null>(
      (nextMove, { parameter, argument }) => ({ parameter, argument, nextMove }),
      null,
    );
  }
}
