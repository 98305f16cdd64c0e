import {
  compareByteStrings,
  convertToLowerCase,
  parseAvrFloat,
  parseAvrLong,
  type NativeCall,
  type NativeResult,
} from '../../c';
import type { ArduinoFunction } from './arduino-library';
import { getStringLength, readOwnText } from './string-object';
import { CHARACTER_OPERAND, TEXT_OPERANDS, type TextOperand } from './string-operands';

type Comparison = (text: string, other: string, call: NativeCall) => NativeResult;

function defineQuery(signature: string, run: (call: NativeCall) => NativeResult, costUs = 3): ArduinoFunction {
  return { signature, costUs, isIdempotent: true, run };
}

/** Overloads `signature` for each of `operands`, whose type replaces the word TEXT. */
function defineComparisons(
  signature: string,
  compare: Comparison,
  operands: readonly TextOperand[] = TEXT_OPERANDS,
): ArduinoFunction[] {
  return operands.map(({ type, readText }) =>
    defineQuery(signature.replace('TEXT', type), (call) => compare(readOwnText(call), readText(call, 0), call)),
  );
}

/** With `-fpermissive`, `text == '1'` takes the number for an address. Only a null pointer matches, an empty String. */
function isEqualToAddress(call: NativeCall): boolean {
  return call.getNumber(0) === 0 && readOwnText(call) === '';
}

const COMPARISONS: Record<string, Comparison> = {
  'bool operator==(TEXT other)': (text, other) => text === other,
  'bool operator!=(TEXT other)': (text, other) => text !== other,
  'bool operator<(TEXT other)': (text, other) => text < other,
  'bool operator<=(TEXT other)': (text, other) => text <= other,
  'bool operator>(TEXT other)': (text, other) => text > other,
  'bool operator>=(TEXT other)': (text, other) => text >= other,
  'int compareTo(TEXT other)': compareByteStrings,
  'bool equals(TEXT other)': (text, other) => text === other,
  'bool equalsIgnoreCase(TEXT other)': (text, other) => convertToLowerCase(text) === convertToLowerCase(other),
  'bool startsWith(TEXT prefix, unsigned int offset = 0)': (text, prefix, call) =>
    text.startsWith(prefix, call.getNumber(1)),
  'bool endsWith(TEXT suffix)': (text, suffix) => text.endsWith(suffix),
  'int lastIndexOf(TEXT target, unsigned int from = 65535)': (text, target, call) =>
    target === '' ? -1 : text.lastIndexOf(target, call.getNumber(1)),
};

/** The methods of String that leave it unchanged. */
export const STRING_QUERIES: readonly ArduinoFunction[] = [
  ...Object.entries(COMPARISONS).flatMap(([signature, compare]) => defineComparisons(signature, compare)),
  ...defineComparisons(
    'int indexOf(TEXT target, unsigned int from = 0)',
    (text, target, call) => (call.getNumber(1) >= text.length ? -1 : text.indexOf(target, call.getNumber(1))),
    [...TEXT_OPERANDS, CHARACTER_OPERAND],
  ),
  ...defineComparisons('int lastIndexOf(TEXT target)', (text, target) => text.lastIndexOf(target), [CHARACTER_OPERAND]),
  ...defineComparisons(
    'int lastIndexOf(TEXT target, unsigned int from)',
    (text, target, call) => (call.getNumber(1) >= text.length ? -1 : text.lastIndexOf(target, call.getNumber(1))),
    [CHARACTER_OPERAND],
  ),
  defineQuery('bool operator==(long address)', isEqualToAddress),
  defineQuery('bool operator!=(long address)', (call) => !isEqualToAddress(call)),
  defineQuery('unsigned int length()', (call) => getStringLength(call.memory, call.thisAddress), 0.25),
  defineQuery('char charAt(unsigned int index)', (call) => readOwnText(call).charCodeAt(call.getNumber(0)) || 0, 1),
  defineQuery('long toInt()', (call) => parseAvrLong(readOwnText(call)), 8),
  defineQuery('float toFloat()', (call) => parseAvrFloat(readOwnText(call)), 40),
  defineQuery('double toDouble()', (call) => parseAvrFloat(readOwnText(call)), 40),
];
