import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CPU_CLOCK_HZ, roundToCycles } from '../board/cpu';
import type { UptimeClock } from '../board/uptime-clock';
import { TIMER0_OVERFLOW_US, TIMER0_TICK_US } from '../board/uptime-clock';
import { US_PER_MS } from '../core/clock';
import { reportWarning } from '../core/run-context';
import { type ArduinoLibrary, blockUntil, defineCoreLibrary } from './arduino-library';

/** One pass of the loop in which `delay()` counts its milliseconds down. */
const DELAY_COUNTDOWN_US = 4.5;
/** `delayMicroseconds` counts quarter microseconds in 16 bits. */
const DELAY_MICROSECONDS_RANGE = 16_384;

/** Returns the time since the program started in whole `unitUs`, from a clock that ticks every `resolutionUs`. */
function readUptime(call: NativeCall, board: Board, unitUs: number, resolutionUs: number): number {
  const { uptime } = board;
  const { lostUs, pendingOverflowUs } = uptime.state;
  const originUs = board.resetLine.bootTimeUs + lostUs;
  const uptimeUs = Math.floor((call.timeUs - originUs) / resolutionUs) * resolutionUs;
  const nextTickUs = originUs + uptimeUs + resolutionUs;
  board.recordPoll();
  if (call.timeUs < pendingOverflowUs) {
    const unitCount = Math.floor(uptimeUs / unitUs);
    call.markClockReading(originUs + unitCount * unitUs, unitUs, nextTickUs);
    return unitCount;
  }
  uptime.recordPoll(call.timeUs);
  call.markValidUntil(nextTickUs);
  // `micros()` allows for the pending overflow, and `millis()` does not.
  const pendingUs = resolutionUs === TIMER0_OVERFLOW_US ? TIMER0_OVERFLOW_US : 0;
  return Math.floor((uptimeUs - uptime.getStalledUs(call.timeUs) - pendingUs) / unitUs);
}

/** With interrupts masked, `micros()` jumps back at the next lost overflow, which `delay()` takes for a very long time. */
function getMaskedDelayUs({ timeUs }: NativeCall, uptime: UptimeClock, durationMs: number): number {
  const countedUs = uptime.state.pendingOverflowUs + uptime.getStalledUs(timeUs) + TIMER0_OVERFLOW_US - timeUs;
  return Math.min(durationMs * US_PER_MS, countedUs + durationMs * DELAY_COUNTDOWN_US);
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
  const isMasked = durationMs > 0 && board.uptime.isMasked();
  if (isMasked) reportWarning(board.context, 'wait-in-interrupt', 'waitInInterrupt.delay');
  pauseProgram(call, board, isMasked ? getMaskedDelayUs(call, board.uptime, durationMs) : durationMs * US_PER_MS, true);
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
