import { CircuitSolver, PinDrive, type InputValue, type PartInputs, type Schematic } from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import { PIN_COUNT, type PinMask } from './pins';
import type { StateStore } from './state-store';

type ChangeListener = (changedMask: PinMask) => void;

interface Subscription {
  pinMask: PinMask;
  listener: ChangeListener;
}

/** Stands for the part inputs in a pin mask. Every subscriber hears of their changes. */
const PART_INPUT_BIT = 1 << PIN_COUNT;

/** Holds the solver's drives and inputs as snapshot state, and tells subscribers when the solution changes. */
export class ElectricalModel {
  readonly solver: CircuitSolver;
  private readonly state;
  private readonly componentIds: string[];
  private readonly subscriptions: Subscription[] = [];
  /** A circuit has few masks: those of its subcircuits. */
  private readonly listenersByMask = new Map<PinMask, ChangeListener[]>();
  private readonly ledListeners = new Map<string, (currentMa: number) => void>();
  private changeSource: 'program' | 'input' | 'snapshot' = 'input';

  constructor(
    states: StateStore,
    schematic: Schematic,
    inputs: Record<string, PartInputs>,
    onFault: (diagnostic: Diagnostic, isCausedByProgram: boolean) => void,
  ) {
    this.componentIds = schematic.components.map(({ id }) => id);
    this.solver = new CircuitSolver(schematic, {
      inputs,
      onDiagnostic: (diagnostic) => {
        if (this.changeSource !== 'snapshot') onFault(diagnostic, this.changeSource === 'program');
      },
      onLedCurrent: (componentId, currentMa) => {
        if (this.changeSource !== 'snapshot') this.ledListeners.get(componentId)?.(currentMa);
      },
    });
    this.state = states.register({
      pinDrives: new Array<PinDrive>(PIN_COUNT).fill(PinDrive.Floating),
      dutyCycles: new Array<number | null>(PIN_COUNT).fill(null),
      forcedVoltages: new Array<number | null>(PIN_COUNT).fill(null),
      partInputs: this.componentIds.map((id) => this.solver.getPartInputs(id)),
      partOutputs: this.componentIds.map((): boolean | null => null),
    });
  }

  /** Calls `listener` after a change that can affect a pin in `pinMask`, and after every change of a part input. */
  subscribe(pinMask: PinMask, listener: ChangeListener): void {
    this.subscriptions.push({ pinMask: pinMask | PART_INPUT_BIT, listener });
    this.listenersByMask.clear();
  }

  subscribeToLed(componentId: string, listener: (currentMa: number) => void): void {
    this.ledListeners.set(componentId, listener);
  }

  setPinDrive(pin: number, drive: PinDrive): void {
    this.state.pinDrives[pin] = drive;
    this.state.dutyCycles[pin] = null;
    this.changeSource = 'program';
    this.notifySubscribers(this.solver.setPinDrive(pin, drive));
  }

  setPinDutyCycle(pin: number, dutyCycle: number): void {
    this.state.dutyCycles[pin] = dutyCycle;
    this.changeSource = 'program';
    // A new frequency at the same duty cycle changes nothing for the solver, but it does for a buzzer or servo.
    this.notifySubscribers(this.solver.setPinDuty(pin, dutyCycle) | (1 << pin));
  }

  forcePinVoltage(pin: number, voltage: number): void {
    this.state.forcedVoltages[pin] = voltage;
    this.changeSource = 'input';
    this.notifySubscribers(this.solver.forcePinVoltage(pin, voltage));
  }

  setPartInput(componentId: string, value: InputValue, inputName?: string): void {
    this.changeSource = 'input';
    const changedMask = this.solver.setPartInput(componentId, value, inputName);
    this.state.partInputs[this.componentIds.indexOf(componentId)] = this.solver.getPartInputs(componentId);
    this.notifySubscribers(changedMask | PART_INPUT_BIT);
  }

  /** A part that uses this must first call it at time 0, so that every snapshot holds its level. */
  setPartOutput(componentId: string, isHigh: boolean): void {
    this.state.partOutputs[this.componentIds.indexOf(componentId)] = isHigh;
    this.changeSource = 'input';
    this.notifySubscribers(this.solver.setPartOutput(componentId, isHigh));
  }

  /** Brings the solver into line with a restored state, without notifying anyone. */
  synchronize(): void {
    const { solver } = this;
    const { pinDrives, dutyCycles, forcedVoltages, partInputs, partOutputs } = this.state;
    this.changeSource = 'snapshot';
    dutyCycles.forEach((dutyCycle, pin) => {
      if (dutyCycle === null) solver.setPinDrive(pin, pinDrives[pin]);
      else solver.setPinDuty(pin, dutyCycle);
      solver.forcePinVoltage(pin, forcedVoltages[pin]);
    });
    partOutputs.forEach((isHigh, index) => {
      for (const [name, value] of Object.entries(partInputs[index])) {
        solver.setPartInput(this.componentIds[index], value, name);
      }
      if (isHigh !== null) solver.setPartOutput(this.componentIds[index], isHigh);
    });
    solver.resetFaults();
  }

  private notifySubscribers(changedMask: PinMask): void {
    const listeners = this.listenersByMask.get(changedMask) ?? this.findListeners(changedMask);
    for (let index = 0, count = listeners.length; index < count; index++) listeners[index](changedMask);
  }

  private findListeners(changedMask: PinMask): ChangeListener[] {
    const listeners = this.subscriptions.filter(({ pinMask }) => pinMask & changedMask).map(({ listener }) => listener);
    this.listenersByMask.set(changedMask, listeners);
    return listeners;
  }
}
