import type { Board } from '../board/board';
import { INTERRUPT_PINS, INTERRUPT_TRIGGERS, type ExternalInterrupt } from '../board/external-interrupt';
import { reportWarning } from '../core/run-context';
import type { ArduinoLibrary } from './arduino-library';

/** The I bit of SREG. Its other bits, the arithmetic flags, read as 0. */
const INTERRUPT_ENABLE_BIT = 0x80;

function findInterrupt(board: Board, interruptNumber: number): ExternalInterrupt | undefined {
  if (interruptNumber >= INTERRUPT_PINS.length)
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.interrupt');
  return board.interrupts[interruptNumber];
}

/** A handler cannot be interrupted, and its return enables interrupts again whatever it did to the flag. */
function setInterruptsEnabled({ machine, statusRegister }: Board, isEnabled: boolean): void {
  if (machine.isInInterrupt) return;
  statusRegister.areInterruptsEnabled = isEnabled;
  machine.setInterruptsEnabled(isEnabled);
}

export const INTERRUPT_LIBRARY: ArduinoLibrary = {
  headers: ['avr/interrupt.h'],
  isImplicit: true,
  macros: {
    CHANGE: '1',
    FALLING: '2',
    RISING: '3',
    INT0: '0',
    INT1: '1',
    NOT_AN_INTERRUPT: '-1',
    'digitalPinToInterrupt(p)': '((p) == 2 ? 0 : (p) == 3 ? 1 : NOT_AN_INTERRUPT)',
  },
  functions: [
    {
      signature: 'void attachInterrupt(uint8_t interrupt, void (*handler)(), int mode)',
      costUs: 2,
      run(call, board) {
        const interrupt = findInterrupt(board, call.getNumber(0));
        if (!interrupt) return;
        interrupt.attachHandler(call.getNumber(1), INTERRUPT_TRIGGERS[call.getNumber(2) & 3]);
        board.pinUsage.recordInterrupt(interrupt.pin);
      },
    },
    {
      signature: 'void detachInterrupt(uint8_t interrupt)',
      costUs: 1,
      run: (call, board) => findInterrupt(board, call.getNumber(0))?.detachHandler(),
    },
    ...Object.entries({ interrupts: true, sei: true, noInterrupts: false, cli: false }).map(([name, isEnabled]) => ({
      signature: `void ${name}()`,
      isIdempotent: true,
      run: (_call: unknown, board: Board) => setInterruptsEnabled(board, isEnabled),
    })),
  ],
  registers: [
    {
      name: 'SREG',
      type: 'uint8_t',
      read: (_call, { machine, statusRegister }) =>
        statusRegister.areInterruptsEnabled && !machine.isInInterrupt ? INTERRUPT_ENABLE_BIT : 0,
      write: (call, board) => setInterruptsEnabled(board, (call.getNumber(0) & INTERRUPT_ENABLE_BIT) !== 0),
    },
  ],
};
