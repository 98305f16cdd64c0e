import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CPU_CLOCK_HZ, roundToCycles } from '../board/cpu';
import { US_PER_MS } from '../core/clock';
import { reportWarning } from '../core/run-context';
import { blockUntil, defineCoreLibrary, type ArduinoLibrary } from './arduino-library';

/** `millis()` advances when Timer0 overflows, so it lags by up to 2 ms and skips about one value in 42. */
const TIMER0_OVERFLOW_US = 1024;
const TIMER0_TICK_US = 4;
/** `delayMicroseconds` counts quarter microseconds in 16 bits. */
const DELAY_MICROSECONDS_RANGE = 16_384;

/** Returns the time since the program started in whole `unitUs`, from a clock that ticks every `resolutionUs`. */
function readUptime(call: NativeCall, board: Board, unitUs: number, resolutionUs: number): number {
  const { bootTimeUs } = board.resetLine;
  const uptimeUs = Math.floor((call.timeUs - bootTimeUs) / resolutionUs) * resolutionUs;
  const unitCount = Math.floor(uptimeUs / unitUs);
  call.markClockReading(bootTimeUs + unitCount * unitUs, unitUs, bootTimeUs + uptimeUs + resolutionUs);
  board.recordPoll();
  return unitCount;
}

function pauseProgram(call: NativeCall, board: Board, durationUs: number, isLongWait: boolean): void {
  if (!call.isResumed) {
    if (!(durationUs > 0)) return;
    const endUs = call.timeUs + roundToCycles(durationUs);
    board.missingWait.recordWait(call.timeUs, endUs);
    // The distance block's trigger pulse is no wait block.
    if (isLongWait) board.watchdog.recordWait(endUs);
    else board.watchdog.recordPoll();
    if (call.skipUntil(endUs)) return;
    call.state.push(endUs);
  }
  blockUntil(call, call.state[0]);
}

function delayMilliseconds(call: NativeCall, board: Board): void {
  const durationMs = call.getNumber(0);
  const signedMs = durationMs | 0;
  if (signedMs < 0 && !call.isResumed) {
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.delay', { params: { value: signedMs } });
  }
  pauseProgram(call, board, durationMs * US_PER_MS, true);
}

function delayMicroseconds(call: NativeCall, board: Board): void {
  const value = call.getNumber(0);
  const durationUs = value % DELAY_MICROSECONDS_RANGE;
  if (durationUs !== value && !call.isResumed) {
    const params = { value, durationUs };
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.delayMicroseconds', { severity: 'info', params });
  }
  pauseProgram(call, board, durationUs, false);
}

export const TIME_LIBRARY = defineCoreLibrary({
  macros: {
    F_CPU: `${CPU_CLOCK_HZ}L`,
    'clockCyclesPerMicrosecond()': '(F_CPU / 1000000L)',
    'clockCyclesToMicroseconds(cycles)': '((cycles) / clockCyclesPerMicrosecond())',
    'microsecondsToClockCycles(us)': '((us) * clockCyclesPerMicrosecond())',
  },
  functions: [
    {
      signature: 'unsigned long millis()',
      costUs: 1.25,
      isIdempotent: true,
      run: (call, board) => readUptime(call, board, US_PER_MS, TIMER0_OVERFLOW_US),
    },
    {
      signature: 'unsigned long micros()',
      costUs: 3,
      isIdempotent: true,
      run: (call, board) => readUptime(call, board, 1, TIMER0_TICK_US),
    },
    { signature: 'void delay(unsigned long ms)', costUs: 6, isIdempotent: true, run: delayMilliseconds },
    { signature: 'void delayMicroseconds(unsigned int us)', isIdempotent: true, run: delayMicroseconds },
    { signature: 'void yield()', isIdempotent: true, run: (_call, board) => board.watchdog.recordPoll() },
  ],
});

export const BUSY_WAIT_LIBRARY: ArduinoLibrary = {
  headers: ['util/delay.h'],
  isImplicit: true,
  functions: [
    {
      signature: 'void _delay_ms(double ms)',
      run: (call, board) => pauseProgram(call, board, call.getNumber(0) * US_PER_MS, true),
    },
    {
      signature: 'void _delay_us(double us)',
      run: (call, board) => pauseProgram(call, board, call.getNumber(0), false),
    },
  ],
};
