import { hasPin, type PinMask } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import type { EdgeDetector, PinWatcher } from './edge-detector';
import type { InterruptController } from './interrupt-controller';
import { Vector } from './interrupt-vectors';
import { convertBitsToPins, PORTS } from './ports';

/** By interrupt number: INT0 and INT1. */
export const INTERRUPT_PINS = [2, 3];

/** The values of the ISCn bits, which are also those of the core's LOW, CHANGE, FALLING and RISING. */
const Sense = { Low: 0, Change: 1, Falling: 2, Rising: 3 } as const;

const CHANGE_MASK_NAMES = ['PCMSK0', 'PCMSK1', 'PCMSK2'] as const;
const RESET_VALUES = { EICRA: 0, EIMSK: 0, EIFR: 0, PCICR: 0, PCIFR: 0, PCMSK0: 0, PCMSK1: 0, PCMSK2: 0 };

export type PinInterruptRegisters = typeof RESET_VALUES;

/** The external interrupts INT0 and INT1, and the pin change interrupts of the three ports. */
export class PinInterrupts {
  readonly registers: Readonly<PinInterruptRegisters>;
  private readonly state: PinInterruptRegisters;
  private readonly watcher: PinWatcher;

  constructor(
    private readonly context: RunContext,
    private readonly interrupts: InterruptController,
    private readonly edges: EdgeDetector,
  ) {
    const state = (this.registers = this.state = context.states.register({ ...RESET_VALUES }));
    this.watcher = edges.createWatcher((changedPins, levels) => this.raiseFlags(changedPins, levels));
    const clearOnEntry = (vector: number, name: 'EIFR' | 'PCIFR', index: number): void =>
      interrupts.setAcknowledger(vector + index, () => this.writeRegister(name, state[name] & ~(1 << index)));
    INTERRUPT_PINS.forEach((_, index) => clearOnEntry(Vector.INT0, 'EIFR', index));
    PORTS.forEach((_, index) => clearOnEntry(Vector.PCINT0, 'PCIFR', index));
  }

  /** The pins that can request an interrupt. */
  getEnabledPins(): PinMask {
    const { EIMSK, PCICR } = this.state;
    return PORTS.reduce(
      (pins, _, index) => ((PCICR >> index) & 1 ? pins | this.getChangePins(index) : pins),
      (EIMSK & 3) << INTERRUPT_PINS[0],
    );
  }

  writeRegister(name: keyof PinInterruptRegisters, value: number): void {
    this.state[name] = value;
    this.updateRequests();
  }

  /** Does what the core's `attachInterrupt` does, but gives a note for an earlier edge in place of a call. */
  attachHandler(index: number, functionPointer: number, sense: number): void {
    const { state } = this;
    if (state.EIFR & ~state.EIMSK & (1 << index)) {
      state.EIFR &= ~(1 << index);
      reportWarning(this.context, 'board-difference', 'boardDifference.pendingInterrupt', {
        severity: 'info',
        pins: [INTERRUPT_PINS[index]],
      });
    }
    this.interrupts.attachHandler(Vector.INT0 + index, functionPointer);
    state.EICRA = (state.EICRA & ~(3 << (2 * index))) | ((sense & 3) << (2 * index));
    this.writeRegister('EIMSK', state.EIMSK | (1 << index));
  }

  detachHandler(index: number): void {
    this.writeRegister('EIMSK', this.state.EIMSK & ~(1 << index));
  }

  private getSense(index: number): number {
    return (this.state.EICRA >> (2 * index)) & 3;
  }

  private getChangePins(portIndex: number): PinMask {
    return convertBitsToPins(PORTS[portIndex], this.state[CHANGE_MASK_NAMES[portIndex]]);
  }

  private raiseFlags(changedPins: PinMask, levels: PinMask): void {
    const { state } = this;
    for (let index = 0; index < INTERRUPT_PINS.length; index++) {
      const pin = INTERRUPT_PINS[index];
      const sense = this.getSense(index);
      const isSensed = sense === Sense.Change || sense === (hasPin(levels, pin) ? Sense.Rising : Sense.Falling);
      if (isSensed && hasPin(changedPins, pin)) state.EIFR |= 1 << index;
    }
    for (let index = 0; index < PORTS.length; index++) {
      if (changedPins & this.getChangePins(index)) state.PCIFR |= 1 << index;
    }
    this.updateRequests();
  }

  private updateRequests(): void {
    const { EIMSK, EIFR, PCICR, PCIFR } = this.state;
    // An edge sets its flag even while the interrupt is disabled.
    let watchedPins = 0;
    for (let index = 0; index < INTERRUPT_PINS.length; index++) {
      if ((EIMSK >> index) & 1 || this.getSense(index) !== Sense.Low) watchedPins |= 1 << INTERRUPT_PINS[index];
    }
    for (let index = 0; index < PORTS.length; index++) {
      watchedPins |= this.getChangePins(index);
      this.interrupts.setLine(Vector.PCINT0 + index, (PCICR >> index) & 1, (PCIFR >> index) & 1);
    }
    this.watcher.setPins(watchedPins);
    for (let index = 0; index < INTERRUPT_PINS.length; index++) {
      const flagBits = this.getSense(index) === Sense.Low ? ~this.edges.levels >> INTERRUPT_PINS[index] : EIFR >> index;
      this.interrupts.setLine(Vector.INT0 + index, (EIMSK >> index) & 1, flagBits & 1);
    }
  }
}
