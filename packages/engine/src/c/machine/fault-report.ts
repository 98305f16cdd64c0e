import type { Diagnostic } from '../../diagnostics';
import { assignFile } from '../file-diagnostics';
import { Opcode } from './opcodes';
import type { Processor } from './processor';
import type { RuntimeFault } from './runtime-fault';
import { findVariableName } from './variables';

/** Where a native function faults on memory that has no name, these messages name the function. */
const ARGUMENT_MESSAGE_KEYS: Partial<Record<string, string>> = {
  'runtime:nullPointer': 'runtime:nullArgument',
  'runtime:badPointer': 'runtime:badArgument',
  'runtime:pastObjectEnd': 'runtime:pastArgumentEnd',
  'runtime:unterminatedString': 'runtime:unterminatedArgument',
};

/** Returns the error for `fault` at the current instruction. */
export function describeFault(processor: Processor, fault: RuntimeFault): Diagnostic {
  const { program, instruction, registers } = processor;
  const objectName = fault.objectAddress === undefined ? undefined : findVariableName(processor, fault.objectAddress);
  const namesFunction = !objectName && instruction.opcode === Opcode.CallNative;
  return assignFile(program.files, {
    code: 'runtime-error',
    severity: 'error',
    messageKey: (namesFunction && ARGUMENT_MESSAGE_KEYS[fault.messageKey]) || fault.messageKey,
    params: { name: objectName ?? instruction.operandName, ...fault.params },
    // The startup code has no line, but can overflow the stack by calling a function.
    line: processor.findUserInstruction().line || program.functions[registers[instruction.b].value - 1]?.line,
  });
}
