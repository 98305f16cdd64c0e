import type { UartReceiver } from './uart-receiver';

export const UART_FRAME_BIT_COUNT = 10;

export interface SerialPins {
  receivePin: number;
  transmitPin: number;
}

/** A part that exchanges whole bytes with the serial port that it is wired to. */
export interface SerialDevice {
  onPortOpened(pins: SerialPins): void;
  onBytesTransmitted(transmitPin: number, bytes: string, bitUs: number): void;
}

export interface SerialPort {
  readonly receivePin: number;
  readonly receiver: UartReceiver;
  getBitUs(): number;
}
