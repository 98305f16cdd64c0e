import type { InterruptVector, NativeCall } from '../../c';
import type { Board } from '../board/board';
import { Vector } from '../board/interrupt-vectors';
import { INTERRUPT_PINS } from '../board/pin-interrupts';
import { reportWarning } from '../core/run-context';
import type { ArduinoLibrary } from './arduino-library';
import { type Field, readField, writeField } from './instance-fields';

/** On a real board, each of these names links a handler of its own for the vector. */
const OWNER_NAMES_BY_VECTOR: Partial<Record<number, string[]>> = {
  [Vector.INT0]: ['attachInterrupt'],
  [Vector.INT1]: ['attachInterrupt'],
  [Vector.PCINT0]: ['SoftwareSerial'],
  [Vector.PCINT1]: ['SoftwareSerial'],
  [Vector.PCINT2]: ['SoftwareSerial'],
  [Vector.TIMER2_COMPA]: ['tone'],
  [Vector.TIMER1_COMPA]: ['Servo'],
  [Vector.TIMER0_OVF]: ['millis', 'micros', 'delay', 'init'],
  [Vector.USART_RX]: ['Serial'],
  [Vector.USART_UDRE]: ['Serial'],
};

const INTERRUPT_VECTORS = Object.entries(Vector).map(([name, vector]): InterruptVector => ({
  name: `${name}_vect`,
  ownerNames: OWNER_NAMES_BY_VECTOR[vector] ?? [],
  isOwnedByCoreMain: vector === Vector.TIMER0_OVF,
}));

/** `ISR(name)` begins the function `name`. An attribute gives that function its body. */
const HANDLER_MACROS = {
  ...Object.fromEntries(INTERRUPT_VECTORS.map(({ name }) => [name, name])),
  'ISR(vector, ...)': 'void vector(void) __APPLY_##__VA_ARGS__(vector)',
  '__APPLY_(vector)': '',
  '__APPLY_ISR_BLOCK(vector)': '',
  '__APPLY_ISR_NOBLOCK(vector)':
    '{ extern void vector##_body(void); sei(); vector##_body(); } void vector##_body(void)',
  '__APPLY_ISR_ALIASOF(target)': '{ extern void target(void); target(); } __APPLY_',
  'SIGNAL(vector)': 'ISR(vector)',
  'EMPTY_INTERRUPT(vector)': 'ISR(vector) {}',
};

/** Returns whether the Uno has the external interrupt `index`, and warns if it has not. */
function validateInterrupt(board: Board, index: number): boolean {
  if (index >= INTERRUPT_PINS.length) reportWarning(board.context, 'value-out-of-range', 'outOfRange.interrupt');
  return index < INTERRUPT_PINS.length;
}

function setInterruptsEnabled(call: NativeCall, board: Board, isEnabled: boolean): void {
  if (board.setInterruptsEnabled(isEnabled)) call.markChanged();
}

export const INTERRUPT_LIBRARY: ArduinoLibrary = {
  headers: ['avr/interrupt.h'],
  isImplicit: true,
  interruptVectors: INTERRUPT_VECTORS,
  macros: {
    ...HANDLER_MACROS,
    CHANGE: '1',
    FALLING: '2',
    RISING: '3',
    NOT_AN_INTERRUPT: '-1',
    'digitalPinToInterrupt(p)': '((p) == 2 ? 0 : (p) == 3 ? 1 : NOT_AN_INTERRUPT)',
  },
  functions: [
    {
      signature: 'void attachInterrupt(uint8_t interrupt, void (*handler)(), int mode)',
      costUs: 2,
      run(call, board) {
        const index = call.getNumber(0);
        if (!validateInterrupt(board, index)) return;
        board.pinInterrupts.attachHandler(index, call.getNumber(1), call.getNumber(2));
        board.pinUsage.recordInterrupt(INTERRUPT_PINS[index]);
      },
    },
    {
      signature: 'void detachInterrupt(uint8_t interrupt)',
      costUs: 1,
      run(call, board) {
        if (validateInterrupt(board, call.getNumber(0))) board.pinInterrupts.detachHandler(call.getNumber(0));
      },
    },
    ...Object.entries({ interrupts: true, sei: true, noInterrupts: false, cli: false }).map(([name, isEnabled]) => ({
      signature: `void ${name}()`,
      isIdempotent: true,
      run: (call: NativeCall, board: Board) => setInterruptsEnabled(call, board, isEnabled),
    })),
  ],
};

const GUARD_FIELDS = {
  isPending: { offset: 0, size: 1 },
  isEnabledAfter: { offset: 1, size: 1 },
} satisfies Record<string, Field>;

function defineGuardedBlock(isEnabledInside: boolean): string {
  return `for (__InterruptGuard __guard(${isEnabledInside}, isEnabledAfter); __guard.isPending; __guard.isPending = false)`;
}

/** Each block is a loop of one iteration, whose variable sets the interrupt flag on every exit path. */
export const ATOMIC_LIBRARY: ArduinoLibrary = {
  headers: ['util/atomic.h'],
  macros: {
    'ATOMIC_BLOCK(isEnabledAfter)': defineGuardedBlock(false),
    'NONATOMIC_BLOCK(isEnabledAfter)': defineGuardedBlock(true),
    ATOMIC_RESTORESTATE: 'SREG & _BV(SREG_I)',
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
