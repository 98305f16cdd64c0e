import type { NativeMemory } from '../native-library';
import { formatType, getByteSize, isWideType, removeReference } from '../types';
import type { Processor } from './processor';
import type { VariableInfo } from './program';
import { formatObject, formatScalar } from './value-format';
import { readWide } from './wide-integer';

export interface VariableView {
  name: string;
  typeName: string;
  value: string;
  scope: 'global' | 'local';
}

export function listVariables(processor: Processor, memory: NativeMemory): VariableView[] {
  const { program, registers } = processor;
  const instruction = processor.findUserInstruction();

  function createView(variable: VariableInfo, scope: VariableView['scope'], frameAddress: number): VariableView {
    const { name, type, storage, index } = variable;
    const value =
      storage === 'register'
        ? formatScalar(memory, type, isWideType(type) ? readWide(registers[index]) : registers[index].value)
        : formatObject(memory, type, getAddress(variable, frameAddress));
    return { name, typeName: formatType(removeReference(type)), value, scope };
  }

  // A later entry replaces the variable that it shadows.
  const views = new Map(program.globals.map((variable) => [variable.name, createView(variable, 'global', 0)]));
  for (const { variables, frameRegister } of program.functions) {
    for (const variable of variables) {
      if (instruction.address < variable.scopeStart || instruction.address >= variable.scopeEnd) continue;
      views.set(variable.name, createView(variable, 'local', registers[frameRegister].value));
    }
  }
  return Array.from(views.values());
}

/** Returns the name of the global, or of the local of an active function, that contains `address`. */
export function findVariableName({ program, registers }: Processor, address: number): string | undefined {
  function findName(variables: readonly VariableInfo[], frameAddress: number): string | undefined {
    return variables.find((variable) => {
      const offset = address - getAddress(variable, frameAddress);
      return variable.storage !== 'register' && offset >= 0 && offset < getByteSize(variable.type);
    })?.name;
  }

  for (const { windowStart, variables, frameRegister } of program.functions) {
    const name = registers[windowStart].value === 0 ? undefined : findName(variables, registers[frameRegister].value);
    if (name) return name;
  }
  return findName(program.globals, 0);
}

function getAddress(variable: VariableInfo, frameAddress: number): number {
  return variable.storage === 'frame' ? frameAddress + variable.index : variable.index;
}
