import type { Task } from '../../task';
import { throwCompileError } from '../compile-error';
import type { CheckedProgram, Variable } from '../ir';
import type { Instruction } from '../machine/instruction';
import { Opcode } from '../machine/opcodes';
import type { FunctionInfo, Program } from '../machine/program';
import { getByteSize, type Profile, VOID_TYPE } from '../types';
import type { CostModel } from './assembler';
import type { FunctionBuilder } from './function-builder';
import { emitFunction } from './functions';
import { createVariableInfo, type FunctionEntry, ProgramBuilder } from './program-builder';
import { removeRedundantChecks } from './redundant-checks';
import { emitStatement } from './statements';
import { emitValue } from './values';

const MAX_CALLBACK_ARGUMENT_COUNT = 4;
/** What the bootloader leaves of the 32 KB. */
const FLASH_BYTE_COUNT = 32_256;

/** Translates a checked program to bytecode. */
export function* emitProgram(
  checked: CheckedProgram,
  profile: Profile,
  costModel: CostModel,
): Task<Omit<Program<never>, 'files'>> {
  const program = new ProgramBuilder(profile, costModel, checked.addressableRegisters);
  const { assembler, functionEntries } = program;
  for (const literal of checked.literals) program.reserveStatic(literal);
  const literalEndAddress = program.staticEndAddress;
  const variables = checked.globals.filter((variable) => !variable.type.isConst && variable.storage === 'static');

  const globals = variables.map((variable) => createVariableInfo(variable, program.reserveStatic(variable), 0));

  const trampoline = emitTrampoline(program);
  const emitBody = (builder: FunctionBuilder): void => emitStartup(builder, checked);
  const functions = [
    emitFunction(program, { name: '', line: 0, index: 0, resultType: VOID_TYPE, parameters: [], emitBody }),
  ];
  const vectorTable = checked.interruptHandlers.map((handler) =>
    handler ? program.getFunctionPointer(handler.callable, handler.position) : 0,
  );
  // Emitting a function adds those that it calls to the list.
  while (functions.length <= functionEntries.length) {
    yield;
    functions.push(emitDefinition(program, functionEntries[functions.length - 1], functions.length));
  }
  assembler.linkJumps();
  removeRedundantChecks(program);

  const staticBytes = new Uint8Array(program.staticEndAddress);
  program.staticAllocations.forEach(({ index }, { initialBytes }) => {
    if (initialBytes) staticBytes.set(initialBytes, index);
  });
  const usedStatics = program.listUsedStatics();
  if (profile.name === 'sketch') {
    // A literal that initializes a PROGMEM array is that array, so only named data counts.
    const flashVariables = usedStatics.filter(({ isInFlash, name }) => isInFlash && name !== '');
    checkMemoryUse(flashVariables, FLASH_BYTE_COUNT, 'flashDataTooLarge');
  }
  return {
    profile,
    instructions: assembler.instructions,
    trampoline,
    registerValues: program.registers,
    constantsByRegister: program.constantsByRegister,
    globalRegisters: program.globalRegisters,
    staticBytes,
    staticObjects: program.staticObjects,
    literalEndAddress,
    globalByteCount: checkMemoryUse(
      usedStatics.filter(({ isInFlash }) => !isInFlash),
      profile.ramByteCount,
      profile.name === 'sketch' ? 'globalsTooLarge' : 'dataTooLarge',
    ),
    functions,
    vectorTable,
    hasOwnMain: checked.exitCode !== null,
    nativeCallSites: program.nativeCallSites,
    globals,
    stepLines: assembler.stepLines,
  };
}

/** Returns the bytes that `variables` take, or reports the largest of them if they exceed `limit`. */
function checkMemoryUse(variables: Variable[], limit: number, messageName: string): number {
  const byteCount = variables.reduce((sum, variable) => sum + getByteSize(variable.type), 0);
  if (byteCount <= limit) return byteCount;
  const [largest] = variables.sort((left, right) => getByteSize(right.type) - getByteSize(left.type));
  return throwCompileError(largest.position, messageName, { byteCount, limit });
}

function emitTrampoline(program: ProgramBuilder): Instruction {
  const { assembler } = program;
  const functionRegister = program.addRegister(1);
  const argumentRegisters = Array.from({ length: MAX_CALLBACK_ARGUMENT_COUNT }, () => program.addRegister());
  const resultRegister = program.addRegister();
  // With no cost, the machine never pauses here, where another interrupt would overwrite these registers.
  assembler.isFree = true;
  const call = assembler.emit(Opcode.Call, [resultRegister, functionRegister]);
  call.argumentRegisters = argumentRegisters;
  assembler.emit(Opcode.ResumeHost, []);
  assembler.isFree = false;
  return call;
}

function emitStartup(builder: FunctionBuilder, { constantInitializers, startup, exitCode }: CheckedProgram): void {
  const { assembler } = builder;
  assembler.isFree = true;
  for (const { variable, expression } of constantInitializers) {
    builder.program.initializedVariable = variable;
    emitStatement(builder, { kind: 'evaluation', line: variable.position.line, isStep: false, expression });
  }
  builder.program.initializedVariable = null;
  assembler.isFree = false;
  for (const statement of startup) emitStatement(builder, statement);
  if (!exitCode) return;
  assembler.beginStatement(0, false);
  assembler.emit(Opcode.Finish, [emitValue(builder, exitCode)]);
}

function emitDefinition(program: ProgramBuilder, { callable, definition }: FunctionEntry, index: number): FunctionInfo {
  return emitFunction(program, {
    name: callable.name,
    className: callable.className,
    line: definition.line,
    index,
    resultType: callable.resultType,
    parameters: definition.parameters,
    emitBody(builder) {
      emitStatement(builder, definition.body);
      builder.assembler.beginStatement(definition.endLine, false);
      builder.emitReturn(program.getConstantRegister(0, true));
    },
  });
}
