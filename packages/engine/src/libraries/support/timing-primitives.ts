import type { NativeCall } from '../../c';
import type { Board } from '../../simulation/board/board';
import { blockUntil, defineCoreLibrary, validatePin } from '../../simulation/library/arduino-library';
import { readSteadyLevel } from '../../simulation/library/pulse';

/** The machine resumes a waiting call after every event, so each edge is detected at its own time. */
function awaitLevel(call: NativeCall, board: Board): number {
  const pin = call.getNumber(0);
  if (!call.isResumed) call.state.push(call.timeUs);
  if (validatePin(board, pin) && readSteadyLevel(call, board, pin) === call.getNumber(1)) {
    return Math.round(call.timeUs - call.state[0]);
  }
  blockUntil(call, call.state[0] + call.getNumber(2));
  return -1;
}

export const TIMING_PRIMITIVES = defineCoreLibrary({
  functions: [
    {
      // Returns the microseconds that it waited, or -1 after the timeout.
      signature: 'long __awaitLevel(uint8_t pin, uint8_t level, unsigned long timeoutUs)',
      run: awaitLevel,
    },
    {
      signature: 'void __waitMicroseconds(unsigned long durationUs)',
      run(call, board) {
        if (!call.isResumed) call.state.push(call.timeUs + call.getNumber(0));
        board.watchdog.recordWait(call.state[0]);
        blockUntil(call, call.state[0]);
      },
    },
  ],
});
