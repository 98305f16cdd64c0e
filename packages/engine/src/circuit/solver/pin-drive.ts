/** The value is the pin's DDR bit times 2 plus its PORT bit. */
export const PinDrive = { Floating: 0, PullUp: 1, Low: 2, High: 3 } as const;
export type PinDrive = (typeof PinDrive)[keyof typeof PinDrive];

export const PIN_DRIVE_COUNT = 4;

/** A drive key has one base-4 digit, a `PinDrive`, for each I/O pin of a subcircuit. 20 digits fit a double exactly. */
export function getDriveKeyWeight(pinIndex: number): number {
  // V8 holds the result of `**` as a double, which it would box for each look-up of a key.
  return Math.round(PIN_DRIVE_COUNT ** pinIndex);
}
