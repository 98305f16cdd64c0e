/** A target on the part's `i2cData` and `i2cClock` pins. */
export interface I2cDevice {
  kind: 'i2c';
  /** Seven bits. */
  address: number;
  /** The controller has sent a start condition and the device's address. */
  startTransfer?(isRead: boolean): void;
  writeByte(value: number): void;
  readByte(): number;
}

/** A shift register that takes the level of `dataPin` at each rising edge of `clockPin`. */
export interface ShiftDevice {
  kind: 'shift';
  dataPin: string;
  clockPin: string;
  outputPin?: string;
  /** Returns the next eight bits that `outputPin` presents, the first in bit 7. */
  peekByte(): number;
  /** Equals eight clock pulses, with bit 7 first. */
  shiftByte(value: number): void;
}

/** A chain of addressable LEDs. */
export interface PixelDevice {
  kind: 'pixels';
  dataPin: string;
  outputPin: string;
  /** Shows the first bytes of a frame, and returns those that it passes on. */
  showFrame(bytes: Uint8Array): Uint8Array;
}

export type BusDevice = I2cDevice | ShiftDevice | PixelDevice;
