import { MemoryAccess, Opcode } from '../machine/opcodes';

/** Cycles of the equivalent avr-gcc code on an ATmega328P, by the first pattern that matches the opcode's or access's name. */
const CYCLES_BY_PATTERN: readonly (readonly [RegExp, number])[] = [
  [/^DivideFloat/, 470],
  [/^MultiplyFloat/, 135],
  [/^(Add|Subtract)Float/, 110],
  [/^RoundFloat/, 65],
  [/^(Divide|Remainder).*32/, 580],
  [/^Divide/, 210],
  [/^Multiply.*32/, 30],
  [/^Multiply/, 5],
  [/^ComputeWide/, 30],
  [/^(Load|Store).*(32|64)/, 6],
  [/^(Load|Store)/, 2],
  // The load and the store of an addition in memory.
  [/^Add(8|16)$/, 4],
  [/^(Wrap|Check|Access|Dereference|Index|GetAddress|Repeat|Narrow|NoOperation|CallNative|Idle)/, 0],
  [/32$/, 4],
  [/^(Call|Return|JumpTable|CompareWide|.*Frame|.*Bytes)$/, 4],
  [/^(Jump|.*16$)/, 2],
];

const costsByOpcode: number[] = [];
const costsByAccess: number[] = [];

export const FLOAT_COMPARISON_CYCLES = 40;
export const FLOAT_TO_INTEGER_CYCLES = 60;

function findCost(name: string): number {
  return CYCLES_BY_PATTERN.find(([pattern]) => pattern.test(name))?.[1] ?? 1;
}

export function getInstructionCost(opcode: Opcode): number {
  return (costsByOpcode[opcode] ??= findCost(Opcode[opcode]));
}

export function getAccessCost(access: MemoryAccess): number {
  return (costsByAccess[access] ??= findCost(MemoryAccess[access]));
}
