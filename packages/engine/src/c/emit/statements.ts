import {
  type Block,
  type Declaration,
  hasSideEffects,
  type If,
  isEmptyStatement,
  type Loop,
  type Return,
  type Statement,
} from '../ir';
import { Opcode } from '../machine/opcodes';
import { createCodeLabel } from './assembler';
import { emitBranch } from './branches';
import { emitCountedRepetition } from './counted-loops';
import { emitEffect } from './effects';
import type { FunctionBuilder, JumpTarget } from './function-builder';
import { createVariableInfo } from './program-builder';
import { emitSwitchJumps } from './switches';
import { emitStableValue, emitValue } from './values';

export function emitStatement(builder: FunctionBuilder, statement: Statement): void {
  const { assembler, nextRegister, breakTarget, continueTarget } = builder;
  switch (statement.kind) {
    case 'declaration':
      // Its register stays allocated until the block ends.
      return emitDeclaration(builder, statement);
    case 'block':
      emitBlock(builder, statement);
      break;
    case 'evaluation':
      assembler.beginStatement(statement.line, statement.isStep);
      emitEffect(builder, statement.expression);
      break;
    case 'if':
      emitIf(builder, statement);
      break;
    case 'loop':
      emitLoop(builder, statement);
      break;
    case 'switch': {
      const end = (builder.breakTarget = createJumpTarget(builder));
      emitSwitchJumps(builder, statement, end.label);
      emitBlock(builder, statement.body);
      assembler.bindLabel(end.label);
      break;
    }
    case 'label':
      assembler.bindLabel(builder.getCodeLabel(statement));
      break;
    case 'goto': {
      const { label, line } = statement;
      emitExit(builder, line, { label: builder.getCodeLabel(label), destructorCount: label.destructorCount });
      break;
    }
    case 'break':
    case 'continue':
      emitExit(builder, statement.line, statement.kind === 'break' ? breakTarget : continueTarget);
      break;
    case 'return':
      emitReturn(builder, statement);
  }
  builder.nextRegister = nextRegister;
  builder.breakTarget = breakTarget;
  builder.continueTarget = continueTarget;
}

function createJumpTarget(builder: FunctionBuilder): JumpTarget {
  return { label: createCodeLabel(), destructorCount: builder.destructors.length };
}

function emitDestructors(builder: FunctionBuilder, keptCount: number): void {
  for (let index = builder.destructors.length - 1; index >= keptCount; index--) {
    emitEffect(builder, builder.destructors[index]);
  }
}

function emitBlock(builder: FunctionBuilder, block: Block): void {
  const { destructors, variables, namedByteCount, assembler } = builder;
  const destructorCount = destructors.length;
  const variableCount = variables.length;
  for (const statement of block.statements) emitStatement(builder, statement);
  for (let index = variableCount; index < variables.length; index++) {
    variables[index].scopeEnd = Math.min(variables[index].scopeEnd, assembler.instructions.length);
  }
  emitDestructors(builder, destructorCount);
  destructors.length = destructorCount;
  builder.namedByteCount = namedByteCount;
}

function emitDeclaration(
  builder: FunctionBuilder,
  { variable, initializer, destructor, line, isStep }: Declaration,
): void {
  const { assembler } = builder;
  const allocation = variable.alias ? null : builder.allocateVariable(variable);
  if (initializer) emitStatement(builder, { kind: 'evaluation', line, isStep, expression: initializer });
  if (destructor) builder.destructors.push(destructor);
  if (variable.name === '') return;
  if (allocation) {
    builder.variables.push(createVariableInfo(variable, allocation, assembler.instructions.length));
  } else if (variable.alias?.kind === 'dereference' && variable.alias.pointer.kind === 'variable') {
    // The variable is built in the function's result, which a reference parameter designates.
    const result = variable.alias.pointer.variable;
    const info = createVariableInfo(variable, builder.getAllocation(result), assembler.instructions.length);
    builder.variables.push({ ...info, type: result.type });
  }
}

function emitIf(builder: FunctionBuilder, { line, condition, consequent, alternate }: If): void {
  const { assembler } = builder;
  const alternateLabel = createCodeLabel();
  assembler.beginStatement(line, true);
  emitBranch(builder, condition, false, alternateLabel);
  emitStatement(builder, consequent);
  if (!alternate) return assembler.bindLabel(alternateLabel);
  const endLabel = createCodeLabel();
  assembler.emitJump(Opcode.Jump, endLabel);
  assembler.bindLabel(alternateLabel);
  emitStatement(builder, alternate);
  assembler.bindLabel(endLabel);
}

/**
 * The condition follows the body, so that an iteration takes one jump. The header is one step per iteration, which
 * begins at the initializer or the update if there is one, and ends with the condition.
 */
function emitLoop(builder: FunctionBuilder, loop: Loop): void {
  const { line, condition, update, body, isTestedFirst, hasInitializerStep } = loop;
  const { assembler, callCount, assignmentCount } = builder;
  const canIdle = builder.program.profile.name === 'sketch' && !update;
  if (canIdle && condition.kind === 'constant' && condition.value !== 0 && isEmptyStatement(body)) {
    assembler.beginStatement(line, true);
    assembler.beginStatement(line, false);
    assembler.emit(Opcode.Idle, []);
    return;
  }

  const bodyLabel = createCodeLabel();
  const conditionLabel = createCodeLabel();
  const end = (builder.breakTarget = createJumpTarget(builder));
  const next = (builder.continueTarget = createJumpTarget(builder));
  if (isTestedFirst) {
    assembler.beginStatement(line, update !== null && !hasInitializerStep);
    assembler.emitJump(Opcode.Jump, conditionLabel);
  }
  assembler.bindLabel(bodyLabel);
  emitStatement(builder, body);
  assembler.bindLabel(next.label);
  assembler.beginStatement(line, false);
  const repetition = emitCountedRepetition(builder, loop, bodyLabel);
  const updateAddress = assembler.instructions.length;
  if (update) emitStatement(builder, { kind: 'evaluation', line, isStep: true, expression: update });
  // A loop that assigns and calls nothing that could read an input is computing, not polling.
  const mayPoll =
    builder.callCount > callCount || builder.assignmentCount === assignmentCount || hasSideEffects(condition);
  if (canIdle && mayPoll && !(condition.kind === 'constant' && condition.value === 0)) {
    assembler.emit(Opcode.CheckIdle, []);
  }
  assembler.bindLabel(conditionLabel);
  assembler.beginStatement(line, !update);
  emitBranch(builder, condition, true, bodyLabel);
  assembler.bindLabel(end.label);
  if (update && isTestedFirst) assembler.hoistBlockCost(conditionLabel.address, [bodyLabel.address - 1, updateAddress]);
  if (!repetition) return;
  repetition.g = assembler.instructions[updateAddress].costCycles;
  repetition.exitAddress = end.label.address;
}

function emitExit(builder: FunctionBuilder, line: number, target: JumpTarget | null): void {
  if (!target) throw new TypeError(`The break or continue on line ${line} has no enclosing statement`);
  builder.assembler.beginStatement(line, true);
  emitDestructors(builder, target.destructorCount);
  builder.assembler.emitJump(Opcode.Jump, target.label);
}

function emitReturn(builder: FunctionBuilder, { line, value }: Return): void {
  builder.assembler.beginStatement(line, true);
  let register = builder.program.getConstantRegister(0, true);
  if (value && builder.resultType.kind === 'void') emitEffect(builder, value);
  else if (value) {
    register = builder.destructors.length > 0 ? emitStableValue(builder, value) : emitValue(builder, value);
  }
  emitDestructors(builder, 0);
  builder.emitReturn(register);
}
