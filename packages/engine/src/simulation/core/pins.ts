import { IO_PIN_NAMES } from '../../circuit';

export const PIN_COUNT = IO_PIN_NAMES.length;
export const NO_PIN = -1;
export const SERIAL_RECEIVE_PIN = 0;
export const SERIAL_TRANSMIT_PIN = 1;
export const BUILT_IN_LED_PIN = 13;
export const FIRST_ANALOG_PIN = 14;

/** A set of I/O pins: bit N represents pin number N. */
export type PinMask = number;

export const ALL_PINS: PinMask = (1 << PIN_COUNT) - 1;

/** Absorbs the solver's rounding, so that an exact half of the supply is on the same side of a threshold every time. */
export const VOLTAGE_TOLERANCE = 1e-7;
const HIGH_THRESHOLD_VOLTAGE = 2.5;

export function hasPin(mask: PinMask, pin: number): boolean {
  return (mask & (1 << pin)) !== 0;
}

/** `mask` must not be empty. */
export function getFirstPin(mask: PinMask): number {
  return 31 - Math.clz32(mask & -mask);
}

export function listPins(mask: PinMask): number[] {
  const pins: number[] = [];
  for (let pin = 0; mask >> pin !== 0; pin++) if (hasPin(mask, pin)) pins.push(pin);
  return pins;
}

export function createPinMask(pins: readonly number[]): PinMask {
  return pins.reduce((mask, pin) => mask | (1 << pin), 0);
}

/** A floating node, whose voltage is NaN, is not high. */
export function isHighVoltage(voltage: number): boolean {
  return voltage >= HIGH_THRESHOLD_VOLTAGE - VOLTAGE_TOLERANCE;
}
