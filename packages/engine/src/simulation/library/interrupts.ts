import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { type ExternalInterrupt, INTERRUPT_PINS, INTERRUPT_TRIGGERS } from '../board/external-interrupt';
import { reportWarning } from '../core/run-context';
import type { ArduinoLibrary } from './arduino-library';
import { type Field, readField, writeField } from './instance-fields';

/** The I bit of SREG. Its other bits, the arithmetic flags, read as 0. */
const INTERRUPT_ENABLE_BIT = 0x80;

function findInterrupt(board: Board, interruptNumber: number): ExternalInterrupt | undefined {
  if (interruptNumber >= INTERRUPT_PINS.length) {
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.interrupt');
  }
  return board.interrupts[interruptNumber];
}

/** A handler cannot be interrupted, and its return enables interrupts again whatever it did to the flag. */
function setInterruptsEnabled(call: NativeCall, { machine, statusRegister, uptime }: Board, isEnabled: boolean): void {
  if (uptime.setMasked(!isEnabled)) call.markChanged();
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
      run: (call: NativeCall, board: Board) => setInterruptsEnabled(call, board, isEnabled),
    })),
  ],
  registers: [
    {
      name: 'SREG',
      type: 'uint8_t',
      read: (_call, { machine, statusRegister }) =>
        statusRegister.areInterruptsEnabled && !machine.isInInterrupt ? INTERRUPT_ENABLE_BIT : 0,
      write: (call, board) => setInterruptsEnabled(call, board, (call.getNumber(0) & INTERRUPT_ENABLE_BIT) !== 0),
    },
  ],
};

const GUARD_FIELDS = {
  isPending: { offset: 0, size: 1 },
  isEnabledAfter: { offset: 1, size: 1 },
} satisfies Record<string, Field>;

function defineGuardedBlock(isEnabledInside: boolean): string {
  return `for (__InterruptGuard __guard(${isEnabledInside}, isEnabledAfter); __guard.isPending; __guard.isPending = false)`;
}

/** Each block is a loop of one pass, whose variable sets the interrupt flag on every way out. */
export const ATOMIC_LIBRARY: ArduinoLibrary = {
  headers: ['util/atomic.h'],
  macros: {
    'ATOMIC_BLOCK(isEnabledAfter)': defineGuardedBlock(false),
    'NONATOMIC_BLOCK(isEnabledAfter)': defineGuardedBlock(true),
    ATOMIC_RESTORESTATE: `SREG & ${INTERRUPT_ENABLE_BIT}`,
    NONATOMIC_RESTORESTATE: 'ATOMIC_RESTORESTATE',
    ATOMIC_FORCEON: 'true',
    NONATOMIC_FORCEOFF: 'false',
  },
  classes: [
    {
      name: '__InterruptGuard',
      size: 2,
      fields: { isPending: 'bool', isEnabledAfter: 'bool' },
      members: [
        {
          signature: '__InterruptGuard(bool isEnabledInside, bool isEnabledAfter)',
          isIdempotent: true,
          run(call, board) {
            setInterruptsEnabled(call, board, call.getNumber(0) !== 0);
            writeField(call, GUARD_FIELDS.isPending, 1);
            writeField(call, GUARD_FIELDS.isEnabledAfter, call.getNumber(1));
          },
        },
        {
          signature: '~__InterruptGuard()',
          isIdempotent: true,
          run: (call, board) => setInterruptsEnabled(call, board, readField(call, GUARD_FIELDS.isEnabledAfter) !== 0),
        },
      ],
    },
  ],
};
