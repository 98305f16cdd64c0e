import type { Library, NativeCall, NativeFunction } from '../../c';
import type { Board } from '../board/board';
import { getNoiseVoltage, NOISE_PERIOD_US } from '../board/noise';
import { PIN_COUNT } from '../core/pins';
import { reportWarning } from '../core/run-context';
import type { ReadKind } from '../monitors/pin-usage-monitor';

const MEGA_DIGITAL_PIN_COUNT = 54;

export type ArduinoLibrary = Library<Board>;
export type ArduinoFunction = NativeFunction<Board>;

/** Declares a part of `Arduino.h`, which every sketch includes. */
export function defineCoreLibrary(declarations: Omit<ArduinoLibrary, 'headers' | 'isImplicit'>): ArduinoLibrary {
  return { headers: ['Arduino.h'], isImplicit: true, ...declarations };
}

/** Returns whether the Uno has `pin`, and warns if it has not. */
export function validatePin(board: Board, pin: number): boolean {
  if (pin >= 0 && pin < PIN_COUNT) return true;
  const messageName = pin >= PIN_COUNT && pin < MEGA_DIGITAL_PIN_COUNT ? 'pinOfLargerBoard' : 'pin';
  reportWarning(board.context, 'value-out-of-range', `outOfRange.${messageName}`, { params: { value: pin } });
  return false;
}

/** Returns the voltage of `pin`, or noise if it floats. A read with no `kind` covers a whole port and never warns. */
export function samplePinVoltage(call: NativeCall, board: Board, pin: number, kind?: ReadKind): number {
  const voltage = board.context.electrical.solver.readPinVoltage(pin);
  const isFloating = Number.isNaN(voltage);
  if (kind) board.pinUsage.recordRead(pin, kind, isFloating);
  if (((board.gpio.registers.directionBits >> pin) & 1) === 0) board.recordPoll();
  if (!isFloating) return voltage;
  call.markValidUntil((Math.floor(call.timeUs / NOISE_PERIOD_US) + 1) * NOISE_PERIOD_US);
  return getNoiseVoltage(pin, call.timeUs);
}

/** Blocks the call until `timeUs`. Returns true if it did so, in which case the handler must return at once. */
export function blockUntil(call: NativeCall, timeUs: number): boolean {
  if (call.timeUs >= timeUs) return false;
  call.waitUntil(timeUs);
  return true;
}
