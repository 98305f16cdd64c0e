import type { FunctionDefinition } from '../ir';
import { FunctionHeader } from '../machine/opcodes';
import type { FunctionInfo } from '../machine/program';
import type { CType } from '../types';
import { FunctionBuilder, PROVISIONAL_WINDOW_START } from './function-builder';
import { emitStore, emitVariableLocation } from './locations';
import { createVariableInfo, fitsRegister, type ProgramBuilder } from './program-builder';

const RETURN_HEADER_OPERAND = 3;
const AVR_RETURN_ADDRESS_SIZE = 2;
const HOSTED_BYTES_PER_REGISTER = 8;

interface FunctionSource extends Pick<FunctionDefinition, 'parameters' | 'line'> {
  name: string;
  index: number;
  resultType: CType;
  emitBody(builder: FunctionBuilder): void;
}

/** Emits a function's header and code, and gives it its window of registers. */
export function emitFunction(program: ProgramBuilder, source: FunctionSource): FunctionInfo {
  const { assembler, nativeCallSites, profile } = program;
  const { code } = assembler;
  const builder = new FunctionBuilder(program, source.resultType);
  const address = code.length;
  const firstSiteIndex = nativeCallSites.length;
  assembler.beginStatement(source.line, false);
  for (let index = 0; index < FunctionHeader.Length; index++) assembler.appendWord(0);

  const parameterRegisters = source.parameters.map((parameter) => builder.allocateRegister(parameter.type));
  const parameterCount = builder.windowSize - 1;
  builder.frameRegister = builder.allocateRegister();
  source.parameters.forEach((parameter, index) => {
    if (fitsRegister(parameter)) builder.bindVariable(parameter, parameterRegisters[index]);
    else builder.allocateVariable(parameter);
    emitStore(builder, emitVariableLocation(builder, parameter), parameter.type, parameterRegisters[index]);
    if (parameter.name)
      builder.variables.push(createVariableInfo(parameter, builder.getAllocation(parameter), code.length));
  });
  source.emitBody(builder);

  const { windowSize, frameSize, frameObjects, variables } = builder;
  const windowStart = program.registers.length;
  for (let index = 0; index < windowSize; index++) program.addRegister();
  const relocate = (word: number): number =>
    word >= PROVISIONAL_WINDOW_START ? word - PROVISIONAL_WINDOW_START + windowStart : word;
  for (let index = address; index < code.length; index++) code[index] = relocate(code[index]);
  for (const site of nativeCallSites.slice(firstSiteIndex)) {
    site.argumentRegisters = site.argumentRegisters.map(relocate);
    site.thisRegister = relocate(site.thisRegister);
    site.resultRegister = relocate(site.resultRegister);
  }
  for (const variable of variables) {
    variable.index = relocate(variable.index);
    variable.scopeEnd = Math.min(variable.scopeEnd, code.length);
  }
  for (const returnAddress of builder.returnAddresses) code[returnAddress + RETURN_HEADER_OPERAND] = address;

  // avr-gcc keeps most scalars in registers, so a sketch is charged only for what is certain to be on the stack.
  const callByteCount = profile.name === 'sketch' ? AVR_RETURN_ADDRESS_SIZE : windowSize * HOSTED_BYTES_PER_REGISTER;
  code[address + FunctionHeader.WindowStart] = windowStart;
  code[address + FunctionHeader.WindowSize] = windowSize;
  code[address + FunctionHeader.ParameterCount] = parameterCount;
  code[address + FunctionHeader.StackByteCount] = Math.min(
    callByteCount + builder.maxNamedByteCount,
    profile.addressLimit,
  );
  code[address + FunctionHeader.FrameOwner] = frameSize > 0 ? source.index + 1 : 0;
  const frameRegister = relocate(builder.frameRegister);
  return { name: source.name, address, windowStart, windowSize, frameRegister, frameSize, frameObjects, variables };
}
