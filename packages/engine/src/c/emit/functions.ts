import type { FunctionDefinition } from '../ir';
import { Opcode } from '../machine/opcodes';
import type { FunctionInfo } from '../machine/program';
import type { CType } from '../types';
import { FunctionBuilder, PROVISIONAL_WINDOW_START } from './function-builder';
import { emitStore, emitVariableLocation } from './locations';
import { createVariableInfo, fitsRegister, type ProgramBuilder } from './program-builder';

const AVR_RETURN_ADDRESS_SIZE = 2;
const HOSTED_BYTES_PER_REGISTER = 8;

interface FunctionSource extends Pick<FunctionDefinition, 'parameters' | 'line'> {
  name: string;
  className?: string;
  index: number;
  resultType: CType;
  emitBody(builder: FunctionBuilder): void;
}

/** Emits a function's code, and gives it its window of registers. */
export function emitFunction(program: ProgramBuilder, source: FunctionSource): FunctionInfo {
  const { assembler, nativeCallSites, profile } = program;
  const { instructions } = assembler;
  const builder = new FunctionBuilder(program, source.index, source.resultType);
  const address = instructions.length;
  const firstSiteIndex = nativeCallSites.length;
  assembler.beginStatement(source.line, false);

  const parameterRegisters = source.parameters.map((parameter) => builder.allocateRegister(parameter.type));
  const parameterCount = builder.windowSize - 1;
  builder.frameRegister = builder.allocateRegister();
  source.parameters.forEach((parameter, index) => {
    if (fitsRegister(parameter)) builder.bindVariable(parameter, parameterRegisters[index]);
    else builder.allocateVariable(parameter);
    emitStore(builder, emitVariableLocation(builder, parameter), parameter.type, parameterRegisters[index]);
    if (parameter.name) {
      builder.variables.push(createVariableInfo(parameter, builder.getAllocation(parameter), instructions.length));
    }
  });
  source.emitBody(builder);

  const { windowSize, frameSize, frameObjects, variables } = builder;
  const windowStart = program.registers.length;
  for (let index = 0; index < windowSize; index++) program.addRegister();
  // avr-gcc keeps most scalars in registers, so a sketch is charged only for what is certain to be on the stack.
  const callByteCount = profile.name === 'sketch' ? AVR_RETURN_ADDRESS_SIZE : windowSize * HOSTED_BYTES_PER_REGISTER;
  const stackByteCount = callByteCount + builder.maxNamedByteCount;
  const relocate = (operand: number): number =>
    operand >= PROVISIONAL_WINDOW_START ? operand - PROVISIONAL_WINDOW_START + windowStart : operand;
  for (let index = address; index < instructions.length; index++) {
    const instruction = instructions[index];
    instruction.a = relocate(instruction.a);
    instruction.b = relocate(instruction.b);
    instruction.c = relocate(instruction.c);
    if (instruction.opcode === Opcode.Return) {
      instruction.d = stackByteCount | 0;
      instruction.e = frameSize | 0;
    }
    if (instruction.argumentRegisters.length > 0) {
      instruction.argumentRegisters = instruction.argumentRegisters.map(relocate);
    }
  }
  for (const site of nativeCallSites.slice(firstSiteIndex)) {
    site.argumentRegisters = site.argumentRegisters.map(relocate);
    site.thisRegister = relocate(site.thisRegister);
    site.resultRegister = relocate(site.resultRegister);
  }
  for (const variable of variables) {
    variable.index = relocate(variable.index);
    variable.scopeEnd = Math.min(variable.scopeEnd, instructions.length);
  }

  return {
    name: source.name,
    className: source.className,
    line: source.line,
    entry: instructions[address],
    windowStart,
    windowSize,
    liveRegisterCount: builder.liveRegisterCount,
    parameterCount,
    stackByteCount,
    frameRegister: relocate(builder.frameRegister),
    frameSize,
    frameObjects,
    variables,
  };
}
