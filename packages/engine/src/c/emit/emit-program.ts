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

/** Translates a checked program to bytecode. */
export function* emitProgram(checked: CheckedProgram, profile: Profile, costModel: CostModel): Task<Program<never>> {
  const program = new ProgramBuilder(profile, costModel);
  const { assembler, functionEntries } = program;
  for (const literal of checked.literals) program.reserveStatic(literal);
  const literalEndAddress = program.staticEndAddress;
  const variables = checked.globals.filter((variable) => !variable.type.isConst && variable.storage === 'static');
  checkRamUse(profile, variables);
  const globals = variables.map((variable) => createVariableInfo(variable, program.getStaticAllocation(variable), 0));

  const trampoline = emitTrampoline(program);
  const emitBody = (builder: FunctionBuilder): void => emitStartup(builder, checked);
  const functions = [
    emitFunction(program, { name: '', line: 0, index: 0, resultType: VOID_TYPE, parameters: [], emitBody }),
  ];
  // Emitting a function adds those that it calls to the list.
  while (functions.length <= functionEntries.length) {
    yield;
    functions.push(emitDefinition(program, functionEntries[functions.length - 1], functions.length));
  }
  assembler.linkJumps();
  removeRedundantChecks(program);

  const staticBytes = new Uint8Array(program.staticEndAddress);
  for (const variable of program.usedStatics) {
    if (variable.initialBytes) staticBytes.set(variable.initialBytes, program.getStaticAllocation(variable).index);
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
    globalByteCount: checkRamUse(profile, Array.from(program.usedStatics)),
    functions,
    nativeCallSites: program.nativeCallSites,
    globals,
    stepLines: assembler.stepLines,
  };
}

/** Returns the bytes of RAM that `variables` take, or reports the largest of them if they do not fit. */
function checkRamUse(profile: Profile, variables: readonly Variable[]): number {
  const ramVariables = variables.filter((variable) => !variable.isInFlash);
  const byteCount = ramVariables.reduce((sum, variable) => sum + getByteSize(variable.type), 0);
  if (byteCount <= profile.ramByteCount) return byteCount;
  const [largest] = ramVariables.sort((left, right) => getByteSize(right.type) - getByteSize(left.type));
  const messageName = profile.name === 'sketch' ? 'globalsTooLarge' : 'dataTooLarge';
  return throwCompileError(largest.position, messageName, { byteCount, limit: profile.ramByteCount });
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
  for (const statement of constantInitializers) emitStatement(builder, statement);
  assembler.isFree = false;
  for (const statement of startup) emitStatement(builder, statement);
  if (!exitCode) return;
  assembler.beginStatement(0, false);
  assembler.emit(Opcode.Finish, [emitValue(builder, exitCode)]);
}

function emitDefinition(program: ProgramBuilder, { callable, definition }: FunctionEntry, index: number): FunctionInfo {
  return emitFunction(program, {
    name: callable.name,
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
