import type { Arithmetic, Conversion, Expression } from '../ir';
import { Opcode } from '../machine/opcodes';
import { isWideKind, type ScalarKind } from '../machine/scalar-kind';
import { WIDE_OPERATORS } from '../machine/wide-integer';
import type { ArithmeticOperator } from '../syntax';
import { getScalarKind } from '../types';
import { FLOAT_TO_INTEGER_CYCLES, getInstructionCost } from './costs';
import type { FunctionBuilder } from './function-builder';
import { emitOperand, emitValue } from './values';

/** The columns of `ARITHMETIC_OPCODES`. Narrower integers have been promoted. */
const OPERAND_KINDS: readonly ScalarKind[] = ['int16', 'uint16', 'int32', 'uint32', 'float32', 'float64'];

// prettier-ignore
const ARITHMETIC_OPCODES: Record<ArithmeticOperator, readonly (keyof typeof Opcode)[]> = {
  '+': ['AddInt16', 'AddUint16', 'AddInt32', 'AddUint32', 'AddFloat32', 'AddFloat64'],
  '-': ['SubtractInt16', 'SubtractUint16', 'SubtractInt32', 'SubtractUint32', 'SubtractFloat32', 'SubtractFloat64'],
  '*': ['MultiplyInt16', 'MultiplyUint16', 'MultiplyInt32', 'MultiplyUint32', 'MultiplyFloat32', 'MultiplyFloat64'],
  '/': ['DivideInt16', 'DivideInt32', 'DivideInt32', 'DivideUint32', 'DivideFloat32', 'DivideFloat64'],
  '%': ['RemainderInt32', 'RemainderInt32', 'RemainderInt32', 'RemainderUint32'],
  '<<': ['ShiftLeftInt16', 'ShiftLeftUint16', 'ShiftLeftInt32', 'ShiftLeftUint32'],
  '>>': ['ShiftRightInt32', 'ShiftRightInt32', 'ShiftRightInt32', 'ShiftRightUint32'],
  '&': ['AndInt32', 'AndInt32', 'AndInt32', 'AndUint32'],
  '|': ['OrInt32', 'OrInt32', 'OrInt32', 'OrUint32'],
  '^': ['XorInt32', 'XorInt32', 'XorInt32', 'XorUint32'],
};

const COMMUTATIVE_OPERATORS: readonly ArithmeticOperator[] = ['+', '*', '&', '|', '^'];

/** The instruction that converts to each kind, and the other kinds whose values it already holds. */
const CONVERSIONS: Partial<Record<ScalarKind, { opcode: Opcode; subsets: readonly ScalarKind[] }>> = {
  int8: { opcode: Opcode.WrapInt8, subsets: ['bool'] },
  uint8: { opcode: Opcode.WrapUint8, subsets: ['bool'] },
  int16: { opcode: Opcode.WrapInt16, subsets: ['bool', 'int8', 'uint8'] },
  uint16: { opcode: Opcode.WrapUint16, subsets: ['bool', 'uint8'] },
  int32: { opcode: Opcode.WrapInt32, subsets: ['bool', 'int8', 'uint8', 'int16', 'uint16'] },
  uint32: { opcode: Opcode.WrapUint32, subsets: ['bool', 'uint8', 'uint16'] },
  float32: { opcode: Opcode.RoundFloat32, subsets: [] },
};

export function emitArithmetic(builder: FunctionBuilder, expression: Arithmetic, preferredTarget?: number): number {
  const { operator, left, right, type, name } = expression;
  const { assembler } = builder;
  // gcc reads the variable of `total + next()` after the call, and that of `total - next()` before it.
  const isReadLast = left.kind === 'variable' && COMMUTATIVE_OPERATORS.includes(operator);
  const leftRegister = isReadLast ? emitValue(builder, left) : emitOperand(builder, left, right);
  const rightRegister = emitValue(builder, right);
  const target = preferredTarget ?? builder.allocateRegister(type);
  const kind = getScalarKind(type);
  if (isWideKind(kind)) {
    const operands = [target, leftRegister, rightRegister, WIDE_OPERATORS.indexOf(operator), Number(kind === 'int64')];
    assembler.emit(Opcode.ComputeWide, operands, name);
    return target;
  }
  const opcode = Opcode[ARITHMETIC_OPCODES[operator][OPERAND_KINDS.indexOf(kind)]];
  assembler.emit(opcode, [target, leftRegister, rightRegister], name);
  assembler.addCost(getInstructionCost(getCostEquivalent(expression, kind, opcode)) - getInstructionCost(opcode));
  return target;
}

/** Returns the opcode that costs what the real board spends: 16-bit operations share some 32-bit instructions. */
function getCostEquivalent({ operator, right, type }: Arithmetic, kind: ScalarKind, opcode: Opcode): Opcode {
  const is16Bit = kind === 'int16' || kind === 'uint16';
  const isDivision = operator === '/' || operator === '%';
  const isByPowerOfTwo = right.kind === 'constant' && Number.isInteger(Math.log2(Math.abs(Number(right.value))));
  if (type.kind === 'float') return isDivision && isByPowerOfTwo ? Opcode.MultiplyFloat32 : opcode;
  if (isByPowerOfTwo || (!isDivision && operator !== '*')) return is16Bit ? Opcode.AddInt16 : Opcode.AddInt32;
  return is16Bit && isDivision ? Opcode.DivideInt16 : opcode;
}

/** True if the conversion keeps every value of its operand, in the same registers. */
export function isLosslessConversion({ type, operand }: Conversion): boolean {
  const targetKind = getScalarKind(type);
  const sourceKind = getScalarKind(operand.type);
  if (targetKind === sourceKind || (targetKind === 'float64' && !isWideKind(sourceKind))) return true;
  return CONVERSIONS[targetKind]?.subsets.includes(sourceKind) ?? false;
}

export function emitConversion(builder: FunctionBuilder, conversion: Conversion, preferredTarget?: number): number {
  const { type, operand } = conversion;
  if (isLosslessConversion(conversion)) return emitValue(builder, operand, preferredTarget);
  const targetKind = getScalarKind(type);
  if (targetKind === 'bool') {
    const zero: Expression = { kind: 'constant', type: operand.type, value: 0 };
    return emitValue(
      builder,
      { kind: 'comparison', type, operator: '!=', left: operand, right: zero },
      preferredTarget,
    );
  }

  const { assembler, program } = builder;
  const source = emitValue(builder, operand);
  const isSourceWide = isWideKind(getScalarKind(operand.type));
  const target = preferredTarget ?? builder.allocateRegister(type);
  const opcode = CONVERSIONS[targetKind]?.opcode ?? Opcode.Move;
  if (isWideKind(targetKind)) {
    const isSigned = Number(targetKind === 'int64');
    const additionOperands = [
      target,
      source,
      program.getConstantRegister(0, true),
      WIDE_OPERATORS.indexOf('+'),
      isSigned,
    ];
    if (isSourceWide) assembler.emit(Opcode.ComputeWide, additionOperands);
    else assembler.emit(Opcode.Widen, [target, source, isSigned]);
  } else if (isSourceWide && type.kind !== 'float') {
    assembler.emit(Opcode.NarrowWide, [target, source]);
    if (targetKind !== 'int32') assembler.emit(opcode, [target, target]);
  } else {
    assembler.emit(opcode, [target, source]);
    if (operand.type.kind === 'float' && type.kind !== 'float') assembler.addCost(FLOAT_TO_INTEGER_CYCLES);
  }
  return target;
}
