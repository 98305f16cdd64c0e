import { findPinByRole, isFixedResistor } from '../../parts';
import type { Timer } from '../core/clock';
import { listPins, SERIAL_RECEIVE_PIN, SERIAL_TRANSMIT_PIN } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import { CPU_CLOCK_HZ, CYCLES_PER_US } from './cpu';
import type { Gpio } from './gpio';
import type { InterruptController } from './interrupt-controller';
import { Vector } from './interrupt-vectors';
import type { SerialDevice, SerialPort } from './serial-port';
import { UartReceiver } from './uart-receiver';

/** `write` blocks while more than this many bytes are unsent. */
const TRANSMIT_QUEUE_LENGTH = 64;
/** With no handler to empty it, the receiver holds two bytes, and a third in its shift register. */
const RECEIVE_FIFO_CAPACITY = 3;
const MAX_BAUD_DIVISOR = 4096;
/** The one rate for which the core turns off double speed, to match the Uno's USB chip. */
const NORMAL_SPEED_BAUD_RATE = 57_600;

// The bits of UCSR0A. UCSR0B enables the interrupts of the first three with the same bits.
const RXC = 0x80;
const TXC = 0x40;
const UDRE = 0x20;
const U2X = 0x02;
// The bits of UCSR0B and UCSR0C.
const RXEN = 0x10;
const TXEN = 0x08;
const PARITY_ENABLE_BIT = 0x20;
export const TWO_STOP_BITS = 0x08;
export const MIN_DATA_BIT_COUNT = 5;

type UartRegisters = Record<'UBRR0' | 'UCSR0A' | 'UCSR0B' | 'UCSR0C', number>;

function getFrameBitCount(format: number): number {
  const dataBitCount = MIN_DATA_BIT_COUNT + ((format >> 1) & 3);
  return 1 + dataBitCount + (format & PARITY_ENABLE_BIT ? 1 : 0) + (format & TWO_STOP_BITS ? 2 : 1);
}

/** The UART on pins 0 and 1, behind both its registers and `Serial`. */
export class HardwareSerial implements SerialPort {
  readonly receivePin = SERIAL_RECEIVE_PIN;
  readonly transmitPin = SERIAL_TRANSMIT_PIN;
  readonly receiver: UartReceiver;
  readonly registers: Readonly<UartRegisters>;
  /** Called when the core's handler would store a byte for `Serial`. */
  onByteBuffered?: () => void;
  private readonly state;
  private readonly statusTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly interrupts: InterruptController,
    private readonly devices: readonly SerialDevice[],
  ) {
    const state = context.states.register({
      UBRR0: 0,
      UCSR0A: 0,
      UCSR0B: 0,
      UCSR0C: 0x06,
      byteUs: 0,
      transmitEndUs: 0,
      /** Whether a byte was written since TXC was cleared. */
      hasTransmitted: false,
      /** Whether `Serial` handles the interrupts. Their effect is computed with no event per byte. */
      isBuffered: false,
    });
    this.registers = this.state = state;
    this.receiver = new UartReceiver(context, () =>
      state.isBuffered ? this.onByteBuffered?.() : this.updateRequests(),
    );
    this.statusTimer = context.clock.createTimer(context.states, () => this.updateRequests());
    interrupts.setAcknowledger(Vector.USART_TX, () => {
      state.hasTransmitted = false;
      this.updateRequests();
    });
  }

  /** When the last queued byte has been sent. */
  get transmitEndUs(): number {
    return this.state.transmitEndUs;
  }

  /** When the last written byte has found space in the queue. */
  get queueEndUs(): number {
    return this.state.transmitEndUs - TRANSMIT_QUEUE_LENGTH * this.state.byteUs;
  }

  get freeByteCount(): number {
    const freeCount = Math.floor((this.context.clock.timeUs - this.queueEndUs) / this.state.byteUs);
    return Math.min(freeCount, TRANSMIT_QUEUE_LENGTH - 1);
  }

  getBitUs(): number {
    return ((this.state.UCSR0A & U2X ? 8 : 16) * ((this.state.UBRR0 % MAX_BAUD_DIVISOR) + 1)) / CYCLES_PER_US;
  }

  /** Does what `Serial.begin` does. `format` is the value of UCSR0C. */
  open(baudRate: number, format: number): void {
    const getDivisor = (cyclesPerTick: number): number => Math.round(CPU_CLOCK_HZ / cyclesPerTick / baudRate);
    const isDoubleSpeed = baudRate !== NORMAL_SPEED_BAUD_RATE && getDivisor(8) <= MAX_BAUD_DIVISOR;
    this.state.isBuffered = true;
    this.writeRegisters({
      UBRR0: (getDivisor(isDoubleSpeed ? 8 : 16) % MAX_BAUD_DIVISOR || MAX_BAUD_DIVISOR) - 1,
      UCSR0A: isDoubleSpeed ? U2X : 0,
      UCSR0B: this.state.UCSR0B | RXC | RXEN | TXEN,
      UCSR0C: format,
    });
  }

  close(): void {
    this.writeRegisters({ UCSR0B: this.state.UCSR0B & TXC });
  }

  writeRegisters(values: Partial<UartRegisters>): void {
    const state = Object.assign(this.state, values);
    const pins = (state.UCSR0B & RXEN ? 1 << this.receivePin : 0) | (state.UCSR0B & TXEN ? 1 << this.transmitPin : 0);
    state.byteUs = this.getBitUs() * getFrameBitCount(state.UCSR0C);
    if (state.UCSR0B & RXEN) this.receiver.open(state.byteUs, state.isBuffered ? undefined : RECEIVE_FIFO_CAPACITY);
    else this.receiver.close();
    for (const pin of listPins(pins).reverse()) this.reportPinConflict(pin);
    if (pins) for (const device of this.devices) device.onPortOpened(this);
    this.gpio.setUartPins(pins);
    this.updateRequests();
  }

  /** Queues a byte string of any length. The caller then waits until `queueEndUs`. */
  transmitBytes(bytes: string): void {
    const { state, context, devices } = this;
    if (!(state.UCSR0B & TXEN)) {
      if (state.byteUs === 0) {
        reportWarning(context, 'serial-not-started', 'serialNotStarted', { pins: [this.transmitPin] });
      }
      return;
    }
    state.transmitEndUs = Math.max(state.transmitEndUs, context.machine.timeUs) + bytes.length * state.byteUs;
    state.hasTransmitted = true;
    context.serialLog.appendBytes(bytes);
    for (let index = 0; index < devices.length; index++) {
      devices[index].onBytesTransmitted(this.transmitPin, bytes, this.getBitUs());
    }
    if (state.UCSR0B & (TXC | UDRE)) this.updateRequests();
  }

  /** Reads UCSR0A. */
  readStatus(): number {
    const { UCSR0A, transmitEndUs, byteUs, hasTransmitted, isBuffered } = this.state;
    const remainingUs = transmitEndUs - this.context.clock.timeUs;
    const receiveBit = !isBuffered && this.receiver.availableCount > 0 ? RXC : 0;
    return UCSR0A | receiveBit | (hasTransmitted && remainingUs <= 0 ? TXC : 0) | (remainingUs <= byteUs ? UDRE : 0);
  }

  writeStatus(value: number): void {
    if (value & TXC && this.readStatus() & TXC) this.state.hasTransmitted = false;
    this.writeRegisters({ UCSR0A: value & U2X });
  }

  /** Reads UDR0. */
  readData(): number {
    const byte = this.state.isBuffered ? 0 : Math.max(0, this.receiver.readByte());
    this.updateRequests();
    return byte;
  }

  /** The transmitter ignores a byte for which it has no space. */
  writeData(byte: number): void {
    if (this.readStatus() & UDRE) this.transmitBytes(String.fromCharCode(byte));
  }

  /** Returns when the frame that is being sent ends, or Infinity. */
  findFrameEndUs(): number {
    const { transmitEndUs, byteUs } = this.state;
    const frameCount = Math.ceil((transmitEndUs - this.context.clock.timeUs) / byteUs);
    return frameCount > 0 ? transmitEndUs - (frameCount - 1) * byteUs : Infinity;
  }

  private updateRequests(): void {
    const { interrupts, state } = this;
    const enableBits = state.UCSR0B & (state.isBuffered ? TXC : RXC | TXC | UDRE);
    const status = this.readStatus();
    interrupts.setLine(Vector.USART_RX, enableBits & RXC, status & RXC);
    interrupts.setLine(Vector.USART_UDRE, enableBits & UDRE, status & UDRE);
    interrupts.setLine(Vector.USART_TX, enableBits & TXC, status & TXC);
    this.statusTimer.schedule(enableBits & (TXC | UDRE) ? this.findFrameEndUs() : Infinity);
  }

  private reportPinConflict(pin: number): void {
    const { connections } = this.context.plan.pinWirings[pin];
    const part = connections.find(
      ({ partType }) => partType !== 'uno' && !isFixedResistor(partType) && !findPinByRole(partType, 'serialInput'),
    );
    if (!part) return;
    reportWarning(this.context, 'serial-pin-conflict', 'serialPinConflict', {
      pins: [pin],
      componentIds: [part.componentId],
      params: { partType: part.partType },
    });
  }
}
