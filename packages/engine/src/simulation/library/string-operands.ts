import { formatAvrFixed, formatAvrInteger, type NativeCall } from '../../c';
import { readStringObject } from './string-object';

/** A parameter type that String's methods convert to text. */
export interface TextOperand {
  type: string;
  readText(call: NativeCall, argumentIndex: number): string;
}

const DEFAULT_DECIMAL_COUNT = 2;
const MAX_DECIMAL_COUNT = 9;
const INTEGER_US_PER_DIGIT = 12;
const FLOAT_FORMAT_US = 70;

/** Bit counts by type. */
export const INTEGER_TYPES = { 'unsigned char': 8, int: 16, 'unsigned int': 16, long: 32, 'unsigned long': 32 };
export const FLOAT_TYPES = ['float', 'double'];

export function formatStringInteger(call: NativeCall, value: number, bitCount: number, base = 10): string {
  const text = formatAvrInteger(value, bitCount, base);
  call.chargeTime(text.length * INTEGER_US_PER_DIGIT);
  return text;
}

/** The text is padded to `decimalCount + 2` characters, so `String(5.0, 0)` starts with a space. */
export function formatStringFloat(call: NativeCall, value: number, decimalCount = DEFAULT_DECIMAL_COUNT): string {
  const precision = Math.min(decimalCount, MAX_DECIMAL_COUNT);
  call.chargeTime(FLOAT_FORMAT_US);
  return formatAvrFixed(value, precision + 2, precision);
}

const CHARACTER_ARRAY_OPERAND: TextOperand = {
  type: 'const char *',
  readText: (call, index) => (call.getNumber(index) === 0 ? '' : call.getString(index)),
};

export const STRING_OPERAND: TextOperand = {
  type: 'const String &',
  readText: (call, index) => readStringObject(call.memory, call.getNumber(index)),
};

export const CHARACTER_OPERAND: TextOperand = {
  type: 'char',
  readText: (call, index) => String.fromCharCode(call.getNumber(index) & 0xff),
};

export const TEXT_OPERANDS: readonly TextOperand[] = [
  STRING_OPERAND,
  CHARACTER_ARRAY_OPERAND,
  { ...CHARACTER_ARRAY_OPERAND, type: 'const __FlashStringHelper *' },
];

/** Everything that can be assigned or appended to a String. */
export const VALUE_OPERANDS: readonly TextOperand[] = [
  ...TEXT_OPERANDS,
  CHARACTER_OPERAND,
  ...Object.entries(INTEGER_TYPES).map(([type, bitCount]): TextOperand => ({
    type,
    readText: (call, index) => formatStringInteger(call, call.getNumber(index), bitCount),
  })),
  ...FLOAT_TYPES.map((type): TextOperand => ({
    type,
    readText: (call, index) => formatStringFloat(call, call.getNumber(index)),
  })),
];
