import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { CYCLES_PER_US } from '../board/cpu';
import { blockUntil, defineCoreLibrary, validatePin } from './arduino-library';
import { readPin } from './digital-io';

/**
 * The time that one unit of the timeout lasts before the pulse starts. `pulseIn` counts loop iterations and takes each
 * for 16 cycles, but its waiting loops take 11, so with no pulse it returns after 69% of the timeout.
 */
const WAITING_UNIT_US = { pulseIn: 11 / CYCLES_PER_US, pulseInLong: 1 };

// Indices into the resumable state.
const PHASE = 0;
const PHASE_START_US = 1;
const REMAINING_TIMEOUT = 2;

const PulsePhase = { AwaitIdle: 0, AwaitStart: 1, AwaitEnd: 2 } as const;

/** Noise has no edges that would resume a waiting call, so a floating pin counts as low. */
export function readSteadyLevel(call: NativeCall, board: Board, pin: number): number {
  return readPin(call, board, pin) && !Number.isNaN(board.context.electrical.solver.readPinVoltage(pin)) ? 1 : 0;
}

/** The machine resumes a waiting call after every event, so each edge is detected at its own time. */
function measurePulse(call: NativeCall, board: Board, waitingUnitUs: number): number {
  const { state, timeUs } = call;
  const pin = call.getNumber(0);
  if (!validatePin(board, pin)) return 0;
  if (!call.isResumed) state.push(PulsePhase.AwaitIdle, timeUs, call.getNumber(2));
  const isActive = readSteadyLevel(call, board, pin) === (call.getNumber(1) === 0 ? 0 : 1);
  if (isActive === (state[PHASE] === PulsePhase.AwaitStart)) {
    const elapsedUs = timeUs - state[PHASE_START_US];
    if (state[PHASE] === PulsePhase.AwaitEnd) return Math.round(elapsedUs);
    state[PHASE]++;
    state[PHASE_START_US] = timeUs;
    state[REMAINING_TIMEOUT] -= Math.floor(elapsedUs / waitingUnitUs);
  }
  const unitUs = state[PHASE] === PulsePhase.AwaitEnd ? 1 : waitingUnitUs;
  const deadlineUs = state[PHASE_START_US] + state[REMAINING_TIMEOUT] * unitUs;
  blockUntil(call, Math.min(deadlineUs, board.loopback.samplePin(pin, timeUs)?.nextEdgeUs ?? Infinity));
  return 0;
}

export const PULSE_LIBRARY = defineCoreLibrary({
  functions: Object.entries(WAITING_UNIT_US).map(([name, waitingUnitUs]) => ({
    signature: `unsigned long ${name}(uint8_t pin, uint8_t level, unsigned long timeout = 1000000)`,
    costUs: 7,
    run: (call, board) => measurePulse(call, board, waitingUnitUs),
  })),
});
