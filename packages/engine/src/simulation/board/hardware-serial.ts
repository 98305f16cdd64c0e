import { SERIAL_RECEIVE_PIN, SERIAL_TRANSMIT_PIN } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import { CPU_CLOCK_HZ, CYCLES_PER_US } from './cpu';
import type { Gpio } from './gpio';
import type { SerialDevice, SerialPort } from './serial-port';
import { UartReceiver } from './uart-receiver';

/** `write` blocks while more than this many bytes are unsent. */
const TRANSMIT_QUEUE_LENGTH = 64;
const MAX_BAUD_DIVISOR = 4096;
/** The one rate for which the core turns off double speed, to match the Uno's USB chip. */
const NORMAL_SPEED_BAUD_RATE = 57_600;

/** Returns the bit time that the UART's integer divisor gives for `baudRate`. */
function getBitUs(baudRate: number): number {
  const getDivisor = (cyclesPerTick: number): number => Math.round(CPU_CLOCK_HZ / cyclesPerTick / baudRate);
  const cyclesPerTick = baudRate === NORMAL_SPEED_BAUD_RATE || getDivisor(8) > MAX_BAUD_DIVISOR ? 16 : 8;
  return (cyclesPerTick * (getDivisor(cyclesPerTick) % MAX_BAUD_DIVISOR || MAX_BAUD_DIVISOR)) / CYCLES_PER_US;
}

/** The UART behind `Serial`, on pins 0 and 1. */
export class HardwareSerial implements SerialPort {
  readonly receivePin = SERIAL_RECEIVE_PIN;
  readonly transmitPin = SERIAL_TRANSMIT_PIN;
  readonly receiver: UartReceiver;
  private readonly state;

  constructor(
    private readonly context: RunContext,
    private readonly gpio: Gpio,
    private readonly devices: readonly SerialDevice[],
  ) {
    this.receiver = new UartReceiver(context);
    this.state = context.states.register({ byteUs: 0, transmitEndUs: 0 });
  }

  /** When the last queued byte has been sent. */
  get transmitEndUs(): number {
    return this.state.transmitEndUs;
  }

  /** When the last written byte has found room in the queue. */
  get queueEndUs(): number {
    return this.state.transmitEndUs - TRANSMIT_QUEUE_LENGTH * this.state.byteUs;
  }

  get freeByteCount(): number {
    const freeCount = Math.floor((this.context.clock.timeUs - this.queueEndUs) / this.state.byteUs);
    return Math.min(freeCount, TRANSMIT_QUEUE_LENGTH - 1);
  }

  open(baudRate: number, frameBitCount: number): void {
    this.state.byteUs = getBitUs(baudRate) * frameBitCount;
    this.receiver.open(this.state.byteUs);
    this.reportPinConflict(this.transmitPin);
    this.reportPinConflict(this.receivePin);
    for (const device of this.devices) device.onPortOpened(this);
    this.gpio.setUartEnabled(true);
  }

  close(): void {
    this.receiver.close();
    this.gpio.setUartEnabled(false);
  }

  /** Queues a byte string of any length. The caller then waits until `queueEndUs`. */
  transmitBytes(bytes: string): void {
    const { state, context, devices } = this;
    if (!this.receiver.isOpen) {
      if (state.byteUs === 0) {
        reportWarning(context, 'serial-not-started', 'serialNotStarted', { pins: [this.transmitPin] });
      }
      return;
    }
    state.transmitEndUs = Math.max(state.transmitEndUs, context.machine.timeUs) + bytes.length * state.byteUs;
    context.serialLog.appendBytes(bytes);
    for (let index = 0; index < devices.length; index++) devices[index].onBytesTransmitted(this.transmitPin, bytes);
  }

  private reportPinConflict(pin: number): void {
    const { connections } = this.context.plan.pinWirings[pin];
    const part = connections.find(({ partType }) => !['bluetoothModule', 'resistor', 'uno'].includes(partType));
    if (!part) return;
    reportWarning(this.context, 'serial-pin-conflict', 'serialPinConflict', {
      pins: [pin],
      componentIds: [part.componentId],
      params: { partType: part.partType },
    });
  }
}
