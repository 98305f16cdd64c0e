import { generateAvrRandom, type NativeCall, seedAvrRandom } from '../../c';
import type { Board } from '../board/board';
import { reportWarning } from '../core/run-context';
import { defineCoreLibrary } from './arduino-library';

const RANDOM_US = 90;

/** The core's `map`, in wrapping 32-bit arithmetic. The AVR's division by zero sets every bit of the unsigned quotient. */
export function mapRange(value: number, fromLow: number, fromHigh: number, toLow: number, toHigh: number): number {
  const dividend = Math.imul(value - fromLow, toHigh - toLow);
  const divisor = (fromHigh - fromLow) | 0;
  const quotient = divisor === 0 ? (dividend < 0 ? 1 : -1) : Math.trunc(dividend / divisor);
  return (quotient + toLow) | 0;
}

function drawRandomInRange(call: NativeCall, board: Board, low: number, count: number): number {
  board.missingWait.recordExternalValue();
  return count === 0 ? low : low + (generateAvrRandom(call) % count);
}

export const MATH_LIBRARY = defineCoreLibrary({
  macros: {
    PI: String(Math.PI),
    HALF_PI: String(Math.PI / 2),
    TWO_PI: String(Math.PI * 2),
    DEG_TO_RAD: String(Math.PI / 180),
    RAD_TO_DEG: String(180 / Math.PI),
    EULER: String(Math.E),
    // These are macros on the real board too, so an argument with a side effect is evaluated more than once.
    'min(left, right)': '((left) < (right) ? (left) : (right))',
    'max(left, right)': '((left) > (right) ? (left) : (right))',
    'abs(value)': '((value) > 0 ? (value) : -(value))',
    'constrain(value, low, high)': '((value) < (low) ? (low) : (value) > (high) ? (high) : (value))',
    'round(value)': '((value) >= 0 ? (long)((value) + 0.5) : (long)((value) - 0.5))',
    'sq(value)': '((value) * (value))',
    'radians(angle)': '((angle) * DEG_TO_RAD)',
    'degrees(angle)': '((angle) * RAD_TO_DEG)',
  },
  functions: [
    {
      signature: 'long map(long value, long fromLow, long fromHigh, long toLow, long toHigh)',
      costUs: 41,
      isIdempotent: true,
      run(call, board) {
        const fromLow = call.getNumber(1);
        const fromHigh = call.getNumber(2);
        if (fromLow === fromHigh) {
          reportWarning(board.context, 'value-out-of-range', 'outOfRange.mapRange', { params: { value: fromLow } });
        }
        return mapRange(call.getNumber(0), fromLow, fromHigh, call.getNumber(3), call.getNumber(4));
      },
    },
    {
      signature: 'long random(long limit)',
      costUs: RANDOM_US,
      run: (call, board) => drawRandomInRange(call, board, 0, call.getNumber(0)),
    },
    {
      signature: 'long random(long low, long limit)',
      costUs: RANDOM_US,
      run: (call, board) =>
        drawRandomInRange(call, board, call.getNumber(0), Math.max(0, call.getNumber(1) - call.getNumber(0)) | 0),
    },
    {
      signature: 'void randomSeed(unsigned long seed)',
      costUs: 1,
      run(call, board) {
        if (call.getNumber(0) !== 0) seedAvrRandom(call, call.getNumber(0));
        board.pinUsage.recordRandomSeed();
      },
    },
  ],
});
