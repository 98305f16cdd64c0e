import type { LoadedInstruction } from './loaded-instruction';
import { Opcode } from './opcodes';
import type { Processor } from './processor';
import { RuntimeFault } from './runtime-fault';

/** Returns the fault of an instruction whose check has just failed. */
export function createInstructionFault({ program, space }: Processor, instruction: LoadedInstruction): RuntimeFault {
  const { b, c, d, e, f, source } = instruction;
  switch (source.opcode) {
    case Opcode.Dereference:
      return space.createAccessFault(b.value | 0, d);
    case Opcode.IndexArray:
      return new RuntimeFault('runtime:indexOutOfBounds', { index: c.value - e, firstIndex: 0, lastIndex: f - e - 1 });
    case Opcode.IndexPointer:
      return space.createIndexFault(b.value, c.value + f, d);
    case Opcode.CheckWritable:
      return new RuntimeFault('runtime:writeToLiteral');
    case Opcode.CheckFunction:
      return new RuntimeFault('runtime:badFunctionPointer');
    case Opcode.Call:
      return new RuntimeFault('runtime:stackOverflow', { name: program.functions[d].name });
    default:
      return new RuntimeFault('runtime:divisionByZero');
  }
}
