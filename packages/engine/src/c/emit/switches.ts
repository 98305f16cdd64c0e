import type { Switch } from '../ir';
import { Opcode } from '../machine/opcodes';
import { type CodeLabel, createCodeLabel } from './assembler';
import { emitComparisonJump } from './branches';
import type { FunctionBuilder } from './function-builder';
import { emitValue } from './values';

const MIN_TABLE_CASE_COUNT = 4;
const MAX_TABLE_LENGTH = 256;
const MAX_TABLE_FIRST_VALUE = 0xffff;

/** Emits the jump from a `switch` to its matching label. The cases are in ascending order. */
export function emitSwitchJumps(builder: FunctionBuilder, statement: Switch, endLabel: CodeLabel): void {
  const { assembler } = builder;
  const { cases, value } = statement;
  const defaultLabel = statement.defaultLabel ? builder.getCodeLabel(statement.defaultLabel) : endLabel;
  assembler.beginStatement(statement.line, true);
  const register = emitValue(builder, value);

  if (cases.length >= MIN_TABLE_CASE_COUNT) {
    const firstValue = Number(cases[0].first.value);
    const length = Number(cases[cases.length - 1].last.value) - firstValue + 1;
    if (length <= MAX_TABLE_LENGTH && Math.abs(firstValue) <= MAX_TABLE_FIRST_VALUE) {
      const labels = new Array<CodeLabel>(length).fill(defaultLabel);
      for (const { first, last, label } of cases) {
        labels.fill(builder.getCodeLabel(label), Number(first.value) - firstValue, Number(last.value) - firstValue + 1);
      }
      assembler.emitJump(Opcode.JumpTable, defaultLabel, [register, 0, 0, firstValue, length]);
      for (const label of labels) assembler.emitJump(Opcode.Jump, label);
      return;
    }
  }

  for (const { first, last, label } of cases) {
    const caseLabel = builder.getCodeLabel(label);
    const firstOperands = [register, emitValue(builder, first)];
    if (first.value === last.value) {
      emitComparisonJump(builder, Opcode.JumpIfEqual, value.type, firstOperands, caseLabel);
      continue;
    }
    const nextLabel = createCodeLabel();
    emitComparisonJump(builder, Opcode.JumpIfLess, value.type, firstOperands, nextLabel);
    emitComparisonJump(builder, Opcode.JumpIfLessOrEqual, value.type, [register, emitValue(builder, last)], caseLabel);
    assembler.bindLabel(nextLabel);
  }
  assembler.emitJump(Opcode.Jump, defaultLabel);
}
