import type { NativeCall } from '../../c';
import type { Board } from '../board/board';
import { BUILT_IN_LED_PIN, isHighVoltage, PIN_COUNT } from '../core/pins';
import type { PinLevel, PinMode } from '../frame';
import { defineCoreLibrary, samplePinVoltage, validatePin } from './arduino-library';

const PIN_MODE_US = 4;
const DIGITAL_WRITE_US = 4.7;
const DIGITAL_READ_US = 4.2;

/** By the value of INPUT, OUTPUT and INPUT_PULLUP. The core takes any other value for OUTPUT. */
const PIN_MODES: readonly PinMode[] = ['input', 'output', 'inputPullup'];
const LSB_FIRST = 0;
const BYTE_BIT_COUNT = 8;

function setPinMode(call: NativeCall, board: Board, pin: number, mode: PinMode): void {
  if (!validatePin(board, pin) || !board.gpio.setMode(pin, mode)) return;
  call.markChanged();
  board.pinUsage.recordModeChange();
}

function writePin(call: NativeCall, board: Board, pin: number, value: number): void {
  if (!validatePin(board, pin)) return;
  const hasChanged = board.pwm.writeLevel(pin, value === 0 ? 0 : 1);
  if (hasChanged) call.markChanged();
  board.pinUsage.recordWrite(pin, value !== 0);
  board.missingWait.recordWrite(pin, hasChanged);
}

export function readPin(call: NativeCall, board: Board, pin: number): PinLevel {
  if (!validatePin(board, pin)) return 0;
  if (board.pwm.disconnectPin(pin)) call.markChanged();
  const voltage = samplePinVoltage(call, board, pin, 'digital');
  const sample = board.loopback.samplePin(pin, call.timeUs);
  if (sample) call.markValidUntil(sample.nextEdgeUs);
  return (sample ? sample.isHigh : isHighVoltage(voltage)) ? 1 : 0;
}

function getBitPosition(bitOrder: number, index: number): number {
  return bitOrder === LSB_FIRST ? index : BYTE_BIT_COUNT - 1 - index;
}

function writePinWithCost(call: NativeCall, board: Board, pin: number, value: number): void {
  call.chargeTime(DIGITAL_WRITE_US);
  writePin(call, board, pin, value);
}

function shiftByteOut(call: NativeCall, board: Board): void {
  const dataPin = call.getNumber(0);
  const clockPin = call.getNumber(1);
  const bitOrder = call.getNumber(2);
  const value = call.getNumber(3);
  board.devices.recordShiftOut(dataPin, clockPin);
  for (let index = 0; index < BYTE_BIT_COUNT; index++) {
    writePinWithCost(call, board, dataPin, (value >> getBitPosition(bitOrder, index)) & 1);
    writePinWithCost(call, board, clockPin, 1);
    writePinWithCost(call, board, clockPin, 0);
  }
}

function shiftByteIn(call: NativeCall, board: Board): number {
  const clockPin = call.getNumber(1);
  let value = 0;
  for (let index = 0; index < BYTE_BIT_COUNT; index++) {
    writePinWithCost(call, board, clockPin, 1);
    call.chargeTime(DIGITAL_READ_US);
    value |= readPin(call, board, call.getNumber(0)) << getBitPosition(call.getNumber(2), index);
    writePinWithCost(call, board, clockPin, 0);
  }
  return value;
}

export const DIGITAL_IO_LIBRARY = defineCoreLibrary({
  macros: {
    HIGH: '0x1',
    LOW: '0x0',
    INPUT: '0x0',
    OUTPUT: '0x1',
    INPUT_PULLUP: '0x2',
    LSBFIRST: '0',
    MSBFIRST: '1',
    LED_BUILTIN: String(BUILT_IN_LED_PIN),
    NUM_DIGITAL_PINS: String(PIN_COUNT),
    NOT_A_PIN: '0',
  },
  functions: [
    {
      signature: 'void pinMode(uint8_t pin, uint8_t mode)',
      costUs: PIN_MODE_US,
      isIdempotent: true,
      run: (call, board) => setPinMode(call, board, call.getNumber(0), PIN_MODES[call.getNumber(1)] ?? 'output'),
    },
    {
      signature: 'void digitalWrite(uint8_t pin, uint8_t value)',
      costUs: DIGITAL_WRITE_US,
      isIdempotent: true,
      run: (call, board) => writePin(call, board, call.getNumber(0), call.getNumber(1)),
    },
    {
      signature: 'int digitalRead(uint8_t pin)',
      costUs: DIGITAL_READ_US,
      isIdempotent: true,
      run: (call, board) => readPin(call, board, call.getNumber(0)),
    },
    {
      signature: 'void shiftOut(uint8_t dataPin, uint8_t clockPin, uint8_t bitOrder, uint8_t value)',
      run: shiftByteOut,
    },
    { signature: 'uint8_t shiftIn(uint8_t dataPin, uint8_t clockPin, uint8_t bitOrder)', run: shiftByteIn },
  ],
});
