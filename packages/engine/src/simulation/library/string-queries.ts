import { parseAvrFloat, parseAvrLong, type NativeCall, type NativeResult } from '../../c';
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

/** Returns the difference of the first bytes that differ, as avr-libc's `strcmp` does. */
function compareTexts(text: string, other: string): number {
  let index = 0;
  while (index < text.length && text[index] === other[index]) index++;
  return (text.charCodeAt(index) || 0) - (other.charCodeAt(index) || 0);
}

export function lowerAsciiLetters(text: string): string {
  return text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

const COMPARISONS: Record<string, Comparison> = {
  'bool operator==(TEXT other)': (text, other) => text === other,
  'bool operator!=(TEXT other)': (text, other) => text !== other,
  'bool operator<(TEXT other)': (text, other) => text < other,
  'bool operator<=(TEXT other)': (text, other) => text <= other,
  'bool operator>(TEXT other)': (text, other) => text > other,
  'bool operator>=(TEXT other)': (text, other) => text >= other,
  'int compareTo(TEXT other)': compareTexts,
  'bool equals(TEXT other)': (text, other) => text === other,
  'bool equalsIgnoreCase(TEXT other)': (text, other) => lowerAsciiLetters(text) === lowerAsciiLetters(other),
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
  defineQuery('unsigned int length()', (call) => getStringLength(call.memory, call.thisAddress), 0.25),
  defineQuery('char charAt(unsigned int index)', (call) => readOwnText(call).charCodeAt(call.getNumber(0)) || 0, 1),
  defineQuery('long toInt()', (call) => parseAvrLong(readOwnText(call)), 8),
  defineQuery('float toFloat()', (call) => parseAvrFloat(readOwnText(call)), 40),
  defineQuery('double toDouble()', (call) => parseAvrFloat(readOwnText(call)), 40),
];
