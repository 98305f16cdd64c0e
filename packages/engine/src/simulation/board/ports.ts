import { FIRST_ANALOG_PIN, type PinMask } from '../core/pins';

export interface Port {
  letter: string;
  firstPin: number;
  pinCount: number;
}

/** In the order of their register addresses and of their pin change vectors. */
export const PORTS: readonly Port[] = [
  { letter: 'B', firstPin: 8, pinCount: 6 },
  { letter: 'C', firstPin: FIRST_ANALOG_PIN, pinCount: 6 },
  { letter: 'D', firstPin: 0, pinCount: 8 },
];

/** Returns the pins that the bits of a port's register represent. */
export function convertBitsToPins({ firstPin, pinCount }: Port, bits: number): PinMask {
  return (bits & ((1 << pinCount) - 1)) << firstPin;
}
