import { FunctionHeader } from './opcodes';
import type { Processor } from './processor';
import { RuntimeFault } from './runtime-fault';

/** Saves the window of the active function at `header`, then passes it the registers listed at `argumentsAddress`. */
export function saveWindow(processor: Processor, header: number, argumentsAddress: number): void {
  const { code, registers, savedRegisters, savedRegisterCount } = processor;
  const windowStart = code[header + FunctionHeader.WindowStart];
  const windowSize = code[header + FunctionHeader.WindowSize];
  for (let index = 0; index < windowSize; index++) {
    savedRegisters[savedRegisterCount + index] = registers[windowStart + index];
  }
  for (let index = 0, count = code[header + FunctionHeader.ParameterCount]; index < count; index++) {
    // An argument inside the window may already have been overwritten by an earlier one.
    const offset = code[argumentsAddress + index] - windowStart;
    registers[windowStart + 1 + index] =
      offset >= 0 && offset < windowSize
        ? savedRegisters[savedRegisterCount + offset]
        : registers[windowStart + offset];
  }
  processor.savedRegisterCount += windowSize;
}

export function restoreWindow(processor: Processor, header: number): void {
  const { code, registers, savedRegisters } = processor;
  const windowStart = code[header + FunctionHeader.WindowStart];
  const windowSize = code[header + FunctionHeader.WindowSize];
  const savedStart = (processor.savedRegisterCount -= windowSize);
  for (let index = 0; index < windowSize; index++) registers[windowStart + index] = savedRegisters[savedStart + index];
}

export function createStackFault(processor: Processor, header: number): RuntimeFault {
  const name = processor.program.functions.find((info) => info.address === header)?.name ?? '';
  return new RuntimeFault('runtime:stackOverflow', { name });
}
