import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CPU_CLOCK_HZ, roundToCycles } from '../board/cpu';
import { TIMER0_OVERFLOW_US, TIMER0_TICK_US } from '../board/uptime-clock';
import { US_PER_MS } from '../core/clock';
import { reportWarning } from '../core/run-context';
import { type ArduinoLibrary, defineCoreLibrary } from './arduino-library';

/** One iteration of the loop in which `delay()` counts its milliseconds down. */
const DELAY_COUNTDOWN_US = 4.5;
/** `delayMicroseconds` counts quarter microseconds in 16 bits. */
const DELAY_MICROSECONDS_RANGE = 16_384;
/** Represents a `delay()` that never ends: it is the longest that the function can wait. */
const ENDLESS_DELAY_US = 2 ** 32 * US_PER_MS;

function reportStoppedClock({ context, timers }: Board): void {
  const isInitialized = timers[0].flags.routing.libraryFlags !== 0;
  reportWarning(context, 'chip-setup', isInitialized ? 'chipSetup.clockStopped' : 'chipSetup.initMissing');
}

/** Returns the time since the program started in whole `unitUs`, from a clock that ticks every `resolutionUs`. */
function readUptime(call: NativeCall, board: Board, unitUs: number, resolutionUs: number): number {
  const { uptime } = board;
  const { offsetUs, rate, lostUs, pendingOverflowUs } = uptime.state;
  const timerUs = offsetUs + rate * call.timeUs;
  const uptimeUs = Math.floor((timerUs - lostUs) / resolutionUs) * resolutionUs;
  const unitCount = Math.floor(uptimeUs / unitUs);
  const nextTickUs = (lostUs + uptimeUs + resolutionUs - offsetUs) / rate;
  board.recordPoll();
  if (rate === 0) {
    reportStoppedClock(board);
    return unitCount;
  }
  if (timerUs < pendingOverflowUs) {
    call.markClockReading((lostUs + unitCount * unitUs - offsetUs) / rate, unitUs / rate, nextTickUs);
    return unitCount;
  }
  uptime.recordPoll();
  call.markValidUntil(nextTickUs);
  // `micros()` allows for the pending overflow, and `millis()` does not.
  const pendingUs = resolutionUs === TIMER0_OVERFLOW_US ? TIMER0_OVERFLOW_US : 0;
  return Math.floor((uptimeUs - uptime.getStalledUs() - pendingUs) / unitUs);
}

/** At an overflow that is not counted, `micros()` jumps back, which `delay()` takes for a very long time. */
function getStalledDelayUs(board: Board, durationMs: number): number {
  const { uptime, timers, context } = board;
  const { rate, pendingOverflowUs } = uptime.state;
  const countdownUs = durationMs * DELAY_COUNTDOWN_US;
  if (rate === 0) {
    reportStoppedClock(board);
    return Math.min(ENDLESS_DELAY_US, timers[0].getPeriodUs() + countdownUs);
  }
  reportWarning(context, 'wait-in-interrupt', 'waitInInterrupt.delay');
  const countedUs = pendingOverflowUs + uptime.getStalledUs() + TIMER0_OVERFLOW_US - uptime.getTimerUs();
  return Math.min((durationMs * US_PER_MS) / rate, countedUs / rate + countdownUs);
}

/** `handlerUs` is a running total of the time by which interrupt handlers prolong such a wait. */
function pauseProgram(
  call: NativeCall,
  board: Board,
  durationUs: number,
  isLongWait: boolean,
  handlerUs: number,
): void {
  if (!call.isResumed) {
    if (!(durationUs > 0)) return;
    const endUs = call.timeUs + roundToCycles(durationUs);
    board.missingWait.recordWait(call.timeUs, endUs);
    // The distance block's trigger pulse is no wait block.
    if (isLongWait) board.watchdog.recordWait(endUs);
    else board.watchdog.recordPoll();
    if (call.skipUntil(endUs)) return;
    call.state.push(endUs - handlerUs);
  }
  const wakeTimeUs = call.state[0] + handlerUs;
  if (call.timeUs < wakeTimeUs) call.waitUntil(wakeTimeUs, true);
}

/** A wait that counts processor cycles, and so is suspended during an interrupt. */
function countCycles(call: NativeCall, board: Board, durationUs: number, isLongWait: boolean): void {
  pauseProgram(call, board, durationUs, isLongWait, board.interrupts.status.handlerUs);
}

function delayMilliseconds(call: NativeCall, board: Board): void {
  const durationMs = call.getNumber(0);
  const signedMs = durationMs | 0;
  if (signedMs < 0 && !call.isResumed) {
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.delay', { params: { value: signedMs } });
  }
  const { lostUs, rate, pendingOverflowUs } = board.uptime.state;
  const isStalled = (rate === 0 || pendingOverflowUs < Infinity) && durationMs > 0 && !call.isResumed;
  const durationUs = isStalled ? getStalledDelayUs(board, durationMs) : (durationMs * US_PER_MS) / rate;
  pauseProgram(call, board, durationUs, true, lostUs / (rate || 1));
}

function delayMicroseconds(call: NativeCall, board: Board): void {
  const value = call.getNumber(0);
  const durationUs = value % DELAY_MICROSECONDS_RANGE;
  if (durationUs !== value && !call.isResumed) {
    const params = { value, durationUs };
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.delayMicroseconds', { severity: 'info', params });
  }
  countCycles(call, board, durationUs, false);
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
    { signature: 'void init()', costUs: 4, run: (_call, board) => board.initializeCore() },
    { signature: 'void yield()', isIdempotent: true, run: (_call, board) => board.watchdog.recordPoll() },
  ],
});

export const BUSY_WAIT_LIBRARY: ArduinoLibrary = {
  headers: ['util/delay.h'],
  isImplicit: true,
  functions: [
    {
      signature: 'void _delay_ms(double ms)',
      run: (call, board) => countCycles(call, board, call.getNumber(0) * US_PER_MS, true),
    },
    {
      signature: 'void _delay_us(double us)',
      run: (call, board) => countCycles(call, board, call.getNumber(0), false),
    },
  ],
};
