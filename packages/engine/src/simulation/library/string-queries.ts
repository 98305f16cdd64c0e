import {
  compareByteStrings,
  convertToLowerCase,
  type NativeCall,
  type NativeResult,
  parseAvrFloat,
  parseAvrLong,
} from '../../c';
import type { Board } from '../board/board';
import type { ArduinoFunction, ArduinoLibrary } from './arduino-library';
import { getStringLength, readOwnText } from './string-object';
import { CHARACTER_OPERAND, TEXT_OPERANDS, type TextOperand } from './string-operands';

type Comparison = (text: string, other: string, call: NativeCall, board: Board) => NativeResult;

function defineQuery(signature: string, run: ArduinoFunction['run'], costUs = 3): ArduinoFunction {
  return { signature, costUs, isIdempotent: true, run };
}

/** Overloads `signature` for each of `operands`, whose type replaces the word TEXT. */
function defineComparisons(
  signature: string,
  compare: Comparison,
  operands: readonly TextOperand[] = TEXT_OPERANDS,
): ArduinoFunction[] {
  return operands.map(({ type, readText }) =>
    defineQuery(signature.replace('TEXT', type), (call, board) =>
      compare(readOwnText(call), readText(call, 0), call, board),
    ),
  );
}

/** With `-fpermissive`, `text == '1'` takes the number for an address. Only a null pointer matches, an empty String. */
function isEqualToAddress(call: NativeCall): boolean {
  return call.getNumber(0) === 0 && readOwnText(call) === '';
}

const areEqual: Comparison = (text, other, _call, board) => {
  board.lineEnding.recordComparison(text, other);
  return text === other;
};

/** Makes the C library's `strcmp` report its operands, as String's comparisons do. */
export function monitorComparisons(library: ArduinoLibrary): ArduinoLibrary {
  const functions = library.functions?.map((native): ArduinoFunction => {
    if (!/^int str(case)?cmp\(/.test(native.signature)) return native;
    return {
      ...native,
      run(call, board) {
        board.lineEnding.recordComparison(call.getString(0), call.getString(1));
        return native.run(call, board);
      },
    };
  });
  return { ...library, functions };
}

const COMPARISONS: Record<string, Comparison> = {
  'bool operator==(TEXT other)': areEqual,
  'bool operator!=(TEXT other)': (...operands) => !areEqual(...operands),
  'bool operator<(TEXT other)': (text, other) => text < other,
  'bool operator<=(TEXT other)': (text, other) => text <= other,
  'bool operator>(TEXT other)': (text, other) => text > other,
  'bool operator>=(TEXT other)': (text, other) => text >= other,
  'int compareTo(TEXT other)': compareByteStrings,
  'bool equals(TEXT other)': areEqual,
  'bool equalsIgnoreCase(TEXT other)': (text, other, call, board) =>
    areEqual(convertToLowerCase(text), convertToLowerCase(other), call, board),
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
