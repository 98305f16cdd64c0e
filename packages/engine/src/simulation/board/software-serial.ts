import { NO_PIN, PIN_COUNT } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { Gpio } from './gpio';
import { UART_FRAME_BIT_COUNT, type SerialDevice, type SerialPins, type SerialPort } from './serial-port';
import { UartReceiver } from './uart-receiver';

const STOP_BIT = 1 << (UART_FRAME_BIT_COUNT - 1);

/** What all `SoftwareSerial` objects share: one of them listens at a time, with the only receive buffer. */
export class SoftwareSerial implements SerialPort {
  readonly receiver: UartReceiver;
  private readonly state;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly devices: readonly SerialDevice[],
  ) {
    this.receiver = new UartReceiver(context);
    this.state = context.states.register({ receivePin: NO_PIN, bitUs: 0 });
  }

  get receivePin(): number {
    return this.state.receivePin;
  }

  getBitUs(): number {
    return this.state.bitUs;
  }

  /** Returns whether the port took over from another, which discards the received bytes. */
  startListening(pins: SerialPins, bitUs: number): boolean {
    const isPortChange = pins.receivePin !== this.state.receivePin;
    if (isPortChange) this.receiver.close();
    this.state.receivePin = pins.receivePin;
    this.state.bitUs = bitUs;
    this.receiver.open(bitUs * UART_FRAME_BIT_COUNT);
    for (const device of this.devices) device.onPortOpened(pins);
    return isPortChange;
  }

  stopListening(): void {
    this.state.receivePin = NO_PIN;
    this.receiver.close();
  }

  /** Starts one frame and returns its end time. Its edges go to the observer, and the byte to the devices. */
  transmitByte(transmitPin: number, byte: number, bitUs: number): number {
    const startUs = this.context.clock.timeUs;
    const frameBits = (byte << 1) | STOP_BIT;
    for (let index = 0; index < UART_FRAME_BIT_COUNT && transmitPin < PIN_COUNT; index++) {
      this.gpio.reportLevel(transmitPin, (frameBits >> index) & 1 ? 1 : 0, startUs + index * bitUs);
    }
    for (const device of this.devices) device.onBytesTransmitted(transmitPin, String.fromCharCode(byte), bitUs);
    return startUs + UART_FRAME_BIT_COUNT * bitUs;
  }
}
