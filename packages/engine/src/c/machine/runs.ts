import { type LoadedInstruction, loadInstruction, UNSUMMED_CYCLES } from './loaded-instruction';
import { Opcode } from './opcodes';
import type { Register } from './register';

// A run is what executes from an instruction on with no decision: it follows `next` through statements, unconditional
// jumps and direct calls, up to a branch, a return or an instruction that needs the exact time. It is charged at once.

/** Clearing or copying memory takes a cycle for each 256 bytes, so that a slice is always a bounded amount of work. */
const BLOCK_COST_SHIFT = 8;
/** Bounds the search for a breakpoint in a run. */
const MAX_RUN_STEP_COUNT = 32;
const PENDING_CYCLES = UNSUMMED_CYCLES - 1;

export function isRepetition({ source }: LoadedInstruction): boolean {
  return source.opcode === Opcode.RepeatCountedLoop;
}

export function isRunEnd({ opcode }: LoadedInstruction): boolean {
  if (opcode < Opcode.Call) return opcode >= Opcode.Jump && opcode <= Opcode.JumpTable;
  return opcode <= Opcode.Finish && opcode !== Opcode.CheckFunction && opcode !== Opcode.NoOperation;
}

function getBlockCycles({ opcode, d: size, f: frameSize }: LoadedInstruction): number {
  if (opcode === Opcode.CallKnown) return frameSize >> BLOCK_COST_SHIFT;
  return opcode === Opcode.CopyBytes || opcode === Opcode.ClearBytes ? size >> BLOCK_COST_SHIFT : 0;
}

/** Ends the run after `instruction`, with a jump that charges `cycleCount` and `stepCount`. */
function endRun(
  instruction: LoadedInstruction,
  registers: readonly Register[],
  cycleCount: number,
  stepCount = 0,
): void {
  const jump = loadInstruction(instruction.source, registers);
  jump.opcode = cycleCount === 0 && stepCount === 0 ? Opcode.Jump : Opcode.ChargeAndJump;
  jump.d = cycleCount | 0;
  jump.e = stepCount;
  jump.runCycles = 0;
  jump.jumpTarget = instruction.next;
  instruction.next = jump;
}

function setRunTotals(
  instruction: LoadedInstruction,
  costCycles: number,
  isStep: boolean,
  rest: LoadedInstruction | null,
): void {
  instruction.runCycles = costCycles + (rest?.runCycles ?? 0);
  instruction.runStepCount = (isStep ? 1 : 0) + (rest?.runStepCount ?? 0);
  instruction.runLastStep = rest?.runLastStep ?? (isStep ? instruction.source : null);
}

/** Makes `instruction` a run of its own. A repetition then leaves its work to the loop's update and condition. */
export function isolateRun(instruction: LoadedInstruction, registers: readonly Register[]): void {
  if (isRepetition(instruction)) instruction.opcode = Opcode.NoOperation;
  endRun(instruction, registers, getBlockCycles(instruction));
  setRunTotals(instruction, instruction.costCycles, instruction.isStep, null);
}

/** Sets the totals of the run from `instruction`, unless those of its successor are needed first. Returns whether it did. */
function trySumRun(instruction: LoadedInstruction, registers: readonly Register[]): boolean {
  const { next, costCycles, isStep } = instruction;
  if (isRunEnd(instruction)) {
    setRunTotals(instruction, costCycles, isStep, null);
  } else if (isRepetition(instruction)) {
    // The loop's header is charged in advance, and refunded if the repetition does not act.
    setRunTotals(instruction, costCycles + instruction.g, true, null);
    endRun(instruction, registers, -instruction.g, -1);
  } else if (
    next.runCycles === PENDING_CYCLES ||
    next.runStepCount >= MAX_RUN_STEP_COUNT ||
    getBlockCycles(instruction) > 0
  ) {
    isolateRun(instruction, registers);
  } else if (next.runCycles === UNSUMMED_CYCLES) {
    return false;
  } else {
    setRunTotals(instruction, costCycles, isStep, next);
    if (next.opcode === Opcode.NoOperation) instruction.next = next.next;
  }
  return true;
}

/** Sets the totals of each instruction in the run from `first`. A run that would return to itself ends before that. */
export function sumRun(first: LoadedInstruction, registers: readonly Register[]): void {
  if (first.runCycles !== UNSUMMED_CYCLES || trySumRun(first, registers)) return;
  const pending: LoadedInstruction[] = [];
  let instruction = first;
  do {
    instruction.runCycles = PENDING_CYCLES;
    pending.push(instruction);
    instruction = instruction.next;
  } while (instruction.runCycles === UNSUMMED_CYCLES && !trySumRun(instruction, registers));
  for (const earlier of pending.reverse()) trySumRun(earlier, registers);
}
