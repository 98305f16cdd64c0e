import { IO_PIN_NAMES, PinDrive } from '../../circuit';
import { US_PER_MS } from '../core/clock';
import { getFirstPin, hasPin, PIN_COUNT, SERIAL_RECEIVE_PIN, SERIAL_TRANSMIT_PIN, type PinMask } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { StateStore } from '../core/state-store';
import type { PinLevel, PinMode, PinWaveform } from '../frame';
import { getDutyCycle, isSameWaveform } from './waveform';

interface GpioRegisters {
  /** A set bit marks an output. */
  directionBits: PinMask;
  /** A set bit drives an output high, or enables the pull-up of an input. */
  portBits: PinMask;
  /** By pin, the timer output that replaces the port bit of an output. */
  waveforms: readonly (PinWaveform | null)[];
  /** The pins to which a timer's compare output is connected. */
  comparePins: PinMask;
}

/** The data direction and port registers of the 20 I/O pins, and the units that override them. */
export class Gpio {
  readonly registers: Readonly<GpioRegisters>;
  private readonly state;
  /** The levels last reported to the observer. */
  private readonly reported;

  /** `persistentStates` outlive a reset. */
  constructor(
    private readonly context: RunContext,
    persistentStates: StateStore,
  ) {
    this.reported = persistentStates.register({
      levels: 0,
      waveforms: new Array<PinWaveform | null>(PIN_COUNT).fill(null),
    });
    this.registers = this.state = context.states.register({
      directionBits: 0,
      portBits: 0,
      waveforms: new Array<PinWaveform | null>(PIN_COUNT).fill(null),
      /** By pin, the waveform that a library's handler makes with the port bit. A compare output overrides it. */
      portWaveforms: new Array<PinWaveform | null>(PIN_COUNT).fill(null),
      comparePins: 0,
      /** The `comparePins` that have no waveform, and their levels. */
      steadyComparePins: 0,
      compareLevels: 0,
      uartPins: 0,
    });
  }

  getMode(pin: number): PinMode {
    if (hasPin(this.state.directionBits, pin)) return 'output';
    return hasPin(this.state.portBits, pin) ? 'inputPullup' : 'input';
  }

  /** Returns the waveform that reaches the pin, which needs the pin to be an output. */
  getWaveform(pin: number): PinWaveform | null {
    return (this.state.directionBits >> pin) & 1 ? this.state.waveforms[pin] : null;
  }

  /** Returns whether anything changed, as do `writePortBit` and `writeRegisters`. */
  setMode(pin: number, mode: PinMode): boolean {
    const { directionBits, portBits } = this.state;
    const bit = 1 << pin;
    if (mode === 'output') return this.writeRegisters(directionBits | bit, portBits);
    return this.writeRegisters(directionBits & ~bit, mode === 'inputPullup' ? portBits | bit : portBits & ~bit);
  }

  writePortBit(pin: number, level: PinLevel): boolean {
    const { state } = this;
    if (((state.portBits >> pin) & 1) === level) return false;
    state.portBits ^= 1 << pin;
    this.drivePin(pin);
    return true;
  }

  writeRegisters(directionBits: PinMask, portBits: PinMask): boolean {
    const { state } = this;
    const changedMask = (state.directionBits ^ directionBits) | (state.portBits ^ portBits);
    state.directionBits = directionBits;
    state.portBits = portBits;
    this.drivePins(changedMask);
    return changedMask !== 0;
  }

  setWaveform(pin: number, waveform: PinWaveform | null): void {
    const { state } = this;
    state.portWaveforms[pin] = waveform;
    if (hasPin(state.comparePins, pin)) return;
    state.waveforms[pin] = waveform;
    this.drivePin(pin);
  }

  /** Null gives the pin back to its port bit. */
  setCompareOutput(pin: number, output: PinWaveform | PinLevel | null): void {
    const { state } = this;
    const bit = 1 << pin;
    const isSteady = typeof output === 'number';
    const isConnected = (state.comparePins & bit) !== 0;
    const oldWaveform = isConnected ? state.waveforms[pin] : null;
    if (oldWaveform && output !== null && !isSteady) {
      if (isSameWaveform(output, oldWaveform)) return;
    } else if (output === null && !isConnected) {
      return;
    } else {
      state.comparePins = output === null ? state.comparePins & ~bit : state.comparePins | bit;
      state.steadyComparePins = isSteady ? state.steadyComparePins | bit : state.steadyComparePins & ~bit;
      state.compareLevels = output === 1 ? state.compareLevels | bit : state.compareLevels & ~bit;
    }
    state.waveforms[pin] = isSteady ? null : (output ?? state.portWaveforms[pin]);
    this.drivePin(pin);
  }

  /** An enabled receiver owns pin 0 and an enabled transmitter pin 1, regardless of their registers. */
  setUartPins(pins: PinMask): void {
    this.state.uartPins = pins;
    this.drivePin(SERIAL_RECEIVE_PIN);
    this.drivePin(SERIAL_TRANSMIT_PIN);
  }

  drivePins(pinMask: PinMask): void {
    for (let remainingPins = pinMask; remainingPins !== 0; remainingPins &= remainingPins - 1) {
      this.drivePin(getFirstPin(remainingPins));
    }
  }

  /** Notifies the observer of an output level, without applying it to the circuit. */
  reportLevel(pin: number, level: PinLevel, timeUs: number): void {
    const { reported } = this;
    if (((reported.levels >> pin) & 1) === level) return;
    reported.levels ^= 1 << pin;
    const { onPinLevel } = this.context.observer;
    if (onPinLevel) onPinLevel(timeUs / US_PER_MS, pin, level);
  }

  private drivePin(pin: number): void {
    const { state, context } = this;
    const { electrical, observer } = context;
    const isOutput = (state.directionBits >> pin) & 1;
    const levels = (state.steadyComparePins >> pin) & 1 ? state.compareLevels : state.portBits;
    const level = (levels >> pin) & 1 ? 1 : 0;
    const waveform = isOutput ? state.waveforms[pin] : null;
    if (isOutput && observer.onPinLevel) this.reportLevel(pin, level, context.machine.clock.getTimeUs());
    if (waveform !== this.reported.waveforms[pin]) {
      this.reported.waveforms[pin] = waveform;
      observer.onPinWaveform?.(context.clock.timeMs, IO_PIN_NAMES[pin], waveform);
    }
    if (pin <= SERIAL_TRANSMIT_PIN && hasPin(state.uartPins, pin)) {
      electrical.setPinDrive(pin, pin === SERIAL_TRANSMIT_PIN ? PinDrive.High : PinDrive.PullUp);
    } else if (waveform) {
      electrical.setPinDutyCycle(pin, getDutyCycle(waveform));
    } else {
      // PinDrive is numbered by the direction bit, then the port bit.
      electrical.setPinDrive(pin, (isOutput * 2 + level) as PinDrive);
    }
  }
}
