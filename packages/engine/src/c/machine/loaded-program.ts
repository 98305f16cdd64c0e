import type { Instruction } from './instruction';
import { type ArgumentMove, type LoadedInstruction, loadInstruction } from './loaded-instruction';
import { Opcode } from './opcodes';
import type { FunctionInfo, Program } from './program';
import { createRegisters, Register } from './register';
import { selectShortForm } from './short-forms';

/** One machine's registers, and the program's instructions linked to them. */
export class LoadedProgram {
  readonly registers: readonly Register[];
  /** The program's instructions by address, then the resolved calls. */
  readonly instructions: LoadedInstruction[];
  /** The registers of each function. */
  readonly windows: readonly (readonly Register[])[];
  private readonly program: Program<never>;
  /** The registers of each function that are live across any of its calls. */
  private readonly liveRegisters: readonly (readonly Register[])[];
  /** By the address of a call through a pointer, and then by the index of each function that it has called. */
  private readonly resolvedCalls: (LoadedInstruction[] | null)[];

  constructor(program: Program<never>) {
    this.program = program;
    const registers = (this.registers = createRegisters(program.registerValues));
    this.windows = program.functions.map(({ windowStart, windowSize }) =>
      registers.slice(windowStart, windowStart + windowSize),
    );
    this.liveRegisters = program.functions.map((info) => this.listLiveRegisters(info, info.liveRegisterCount));
    const instructions = (this.instructions = program.instructions.map((source) => loadInstruction(source, registers)));
    this.resolvedCalls = new Array<null>(instructions.length).fill(null);
    for (let address = 0; address < instructions.length; address++) {
      const instruction = instructions[address];
      const { opcode, b, nextAddress, jumpAddress, exitAddress } = instruction.source;
      instruction.next = instructions[nextAddress] ?? instruction;
      instruction.jumpTarget = instructions[jumpAddress];
      instruction.exitTarget = instructions[exitAddress];
      const functionPointer = opcode === Opcode.Call ? program.constantsByRegister.get(b) : undefined;
      if (functionPointer && program.functions[functionPointer - 1]) this.bindCall(address, functionPointer - 1);
      else selectShortForm(instruction, program.constantsByRegister);
    }
  }

  /** Returns the `CallKnown` that is equivalent to the `Call` instruction `call` with its current function pointer. */
  resolveCall(call: LoadedInstruction): LoadedInstruction {
    const functionIndex = call.b.value - 1;
    const callsByFunction = (this.resolvedCalls[call.source.address] ??= []);
    return (callsByFunction[functionIndex] ??= this.createResolvedCall(call, functionIndex));
  }

  /** The new instruction runs after `call`, which has already been charged. */
  private createResolvedCall(call: LoadedInstruction, functionIndex: number): LoadedInstruction {
    const resolvedCall = loadInstruction(call.source, this.registers);
    resolvedCall.costCycles = 0;
    resolvedCall.isStep = false;
    resolvedCall.next = call.next;
    this.bindCall(this.instructions.push(resolvedCall) - 1, functionIndex);
    return resolvedCall;
  }

  private bindCall(address: number, functionIndex: number): void {
    const call = this.instructions[address];
    const { registers } = this;
    const callee = this.program.functions[functionIndex];
    const ownLiveRegisterCount = call.source.d;
    call.opcode = Opcode.CallKnown;
    call.b = registers[callee.windowStart];
    call.c = registers[callee.frameRegister];
    call.d = functionIndex;
    call.e = callee.stackByteCount | 0;
    call.f = callee.frameSize | 0;
    call.g = address + 1;
    call.jumpTarget = this.instructions[callee.entry.address];
    call.argumentMoves = this.createArgumentMoves(call.source, callee);
    // Where a function calls itself, the live registers are those of this call, and the result replaces its target.
    call.savedRegisters =
      ownLiveRegisterCount > 0
        ? this.listLiveRegisters(callee, ownLiveRegisterCount).filter((register) => register !== call.a)
        : this.liveRegisters[functionIndex];
  }

  /** Returns the first `count` registers of a function's window, without an unused frame register. */
  private listLiveRegisters({ windowStart, frameRegister, frameSize }: FunctionInfo, count: number): Register[] {
    return this.registers
      .slice(windowStart, windowStart + count)
      .filter((register) => frameSize > 0 || register !== this.registers[frameRegister]);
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
