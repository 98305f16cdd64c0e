import type { Diagnostic } from '../../diagnostics';
import { findPartInput, normalizeInputValue, type InputValue, type PartInputs } from '../../parts';
import { buildNetwork } from '../network';
import type { Schematic } from '../schematic';
import { AnalysisInputs, type PartSettings } from './analysis-inputs';
import type { CapacitorStep } from './capacitor-integrator';
import { CircuitReadings } from './circuit-readings';
import { FaultMonitor, SUPPLY_OVERLOAD_MA } from './fault-monitor';
import type { StateIndex } from './meters';
import { copyOverloadWindow, type OverloadWindow } from './overload-meter';
import { getDriveKeyWeight, PinDrive } from './pin-drive';
import { splitNetwork } from './subcircuit';
import { SubcircuitState, type PwmChannel } from './subcircuit-state';
import type { Transistors } from './transistors';

export interface SolverClock {
  getTimeUs(): number;
  /** Requests a call of `advanceTime` at `dueUs`, in place of any earlier request. Infinity requests none. */
  schedule(dueUs: number): void;
}

export interface CircuitSolverOptions {
  /** Called from the constructor or a setter, once for each short circuit or excess current. */
  onDiagnostic?: (diagnostic: Diagnostic) => void;
  /** Initial input values by component id, in place of the parts' defaults. */
  inputs?: Record<string, PartInputs>;
  /** Without a clock, capacitors are open circuits and transistors hold no state. */
  clock?: SolverClock;
}

export interface SolverSnapshot {
  pinDrives: PinDrive[];
  duties: number[];
  forcedVoltages: [pinNumber: number, voltage: number][];
  parts: PartSettings[];
  timedStates: { step?: CapacitorStep; overloadWindow: OverloadWindow | null }[];
  latchStates: (readonly number[])[];
}

/** Only a change between these two drives has this sum. */
const TOGGLE_DRIVE_SUM = PinDrive.Low + PinDrive.High;

interface PinState extends StateIndex, PwmChannel {
  drive: PinDrive;
  nodeIndex: number;
  /** The pin's bit in a pin mask, or 0 if it shares its node with another I/O pin. */
  exclusiveBit: number;
}

/**
 * The voltages and currents of one valid schematic during a run. Each setter updates only the affected subcircuits, and
 * then calls their listeners, which must not call a setter.
 */
export class CircuitSolver extends CircuitReadings {
  /** Increases with every change that can affect a current. */
  revision = 0;
  private readonly inputs: AnalysisInputs;
  private readonly monitor: FaultMonitor;
  private readonly clock: SolverClock | undefined;
  private readonly timedStates: SubcircuitState[];
  private readonly latches: Transistors[];
  private readonly pins: PinState[] = [];
  /** The parts that have inputs or levels, with the subcircuits that hold their elements. */
  private readonly statesByPart = new Map<PartSettings, SubcircuitState[]>();
  private supplyCurrentMa = 0;
  /** The outputs whose voltage no other pin can change. */
  private fixedPins = 0;

  constructor(schematic: Schematic, { onDiagnostic, inputs: initialInputs, clock }: CircuitSolverOptions = {}) {
    const network = buildNetwork(schematic);
    const inputs = new AnalysisInputs(network, initialInputs);
    const monitor = new FaultMonitor(network, (diagnostic) => onDiagnostic?.(diagnostic));
    const states = splitNetwork(network).map((subcircuit) => new SubcircuitState(subcircuit, inputs, monitor, clock));
    super(network, states);
    this.inputs = inputs;
    this.monitor = monitor;
    this.clock = clock;
    this.timedStates = states.filter((state) => state.isTimed);
    this.latches = states.flatMap(({ latch }) => latch ?? []);
    for (const part of inputs.parts.values()) {
      const partStates = states.filter(({ levelMasks }) => levelMasks.has(part));
      const hasLevels = partStates.some(({ levelMasks }) => levelMasks.get(part));
      if (hasLevels || Object.keys(part.inputs).length > 0) this.statesByPart.set(part, partStates);
    }
    for (const state of states) {
      const { subcircuit, pinNodes } = state.analysis;
      subcircuit.ioPins.forEach(({ pinNumber, node }, index) => {
        const keyWeight = getDriveKeyWeight(index);
        this.pins[pinNumber] = {
          state,
          index,
          keyWeight,
          drive: PinDrive.Floating,
          duty: 0,
          nodeIndex: pinNodes[index],
          exclusiveBit: node.ioPins.length === 1 ? 1 << pinNumber : 0,
        };
      });
      this.updateSubcircuit(state);
    }
  }

  /** Sets a constant drive, which ends any PWM on the pin. */
  setPinDrive(pinNumber: number, drive: PinDrive): void {
    const pin = this.pins[pinNumber];
    if (pin.drive === drive && pin.duty === 0) return;
    const { state } = pin;
    if (state.isUnloaded && pin.drive + drive === TOGGLE_DRIVE_SUM && pin.duty === 0) {
      // The fastest signals, such as a clock, reach only logic inputs. No current then changes.
      state.driveKey += (drive - pin.drive) * pin.keyWeight;
      pin.drive = drive;
      state.solvePeriod();
    } else {
      this.storePin(pin, drive, 0);
      this.updateSubcircuit(state);
    }
    state.notifyListeners(this.fixedPins & ~pin.exclusiveBit);
  }

  /** Drives the pin high for the fraction `duty` of each period. Listeners are always called: the frequency may be new. */
  setPinDuty(pinNumber: number, duty: number): void {
    if (!(duty > 0 && duty < 1)) return this.setPinDrive(pinNumber, duty >= 1 ? PinDrive.High : PinDrive.Low);
    const pin = this.pins[pinNumber];
    if (pin.duty !== duty) {
      this.storePin(pin, PinDrive.High, duty);
      this.updateSubcircuit(pin.state);
    }
    pin.state.notifyListeners();
  }

  /** Connects an ideal external source to the pin while it is not an output; null disconnects it. */
  forcePinVoltage(pinNumber: number, voltage: number | null): void {
    const { forcedVoltages } = this.inputs;
    if ((forcedVoltages.get(pinNumber) ?? null) === voltage) return;
    if (voltage === null) forcedVoltages.delete(pinNumber);
    else forcedVoltages.set(pinNumber, voltage);
    this.recomputeSubcircuits([this.pins[pinNumber].state]);
  }

  /** Sets `inputName`, by default the first input, to the nearest valid value. Has no effect on an input that keeps none. */
  setPartInput(componentId: string, value: InputValue, inputName?: string): void {
    const component = this.netlist.componentsById.get(componentId);
    const input = component && findPartInput(component.type, inputName);
    if (!input || !('defaultValue' in input)) return;
    const normalizedValue = normalizeInputValue(input, value);
    if (normalizedValue === undefined) {
      throw new RangeError(`value for ${componentId} must fit its ${input.kind} input, received ${value}`);
    }
    const part = this.inputs.getPart(componentId);
    if (part.inputs[input.name] === normalizedValue) return;
    part.inputs = { ...part.inputs, [input.name]: normalizedValue };
    this.recomputeSubcircuits(this.statesByPart.get(part)?.filter(({ analysis }) => analysis.hasReadInputs()) ?? []);
  }

  getPartInputs(componentId: string): PartInputs {
    return this.inputs.getPart(componentId).inputs;
  }

  /** Sets the bits that the part's elements select with their `levelMask`, all at one instant. */
  setPartLevels(componentId: string, levels: number): void {
    const part = this.inputs.getPart(componentId);
    const changedBits = part.levels ^ levels;
    if (changedBits === 0) return;
    part.levels = levels;
    const states = (this.statesByPart.get(part) ?? []).filter(
      ({ levelMasks }) => (levelMasks.get(part) ?? 0) & changedBits,
    );
    for (let index = 0; index < states.length; index++) {
      states[index].selectCache();
      this.updateSubcircuit(states[index]);
    }
    for (let index = 0; index < states.length; index++) states[index].notifyListeners();
  }

  /** Updates the subcircuits that are due at `timeUs`, the time that the clock's `schedule` last received. */
  advanceTime(timeUs: number): void {
    for (const state of this.timedStates) {
      if (state.getDueUs() > timeUs) continue;
      this.updateSubcircuit(state, timeUs);
      state.notifyListeners();
    }
  }

  takeSnapshot(): SolverSnapshot {
    return {
      pinDrives: this.pins.map((pin) => pin.drive),
      duties: this.pins.map((pin) => pin.duty),
      forcedVoltages: [...this.inputs.forcedVoltages],
      parts: Array.from(this.statesByPart.keys(), ({ inputs, levels }) => ({ inputs, levels })),
      timedStates: this.timedStates.map(({ integrator, overloadMeter }) => ({
        step: integrator?.step,
        overloadWindow: overloadMeter && copyOverloadWindow(overloadMeter.window),
      })),
      latchStates: this.latches.map(({ latchedIndices }) => latchedIndices),
    };
  }

  /** Calls no listener. The faults of the restored state and of later states are reported anew. */
  restoreSnapshot({ pinDrives, duties, forcedVoltages, parts, timedStates, latchStates }: SolverSnapshot): void {
    this.pins.forEach((pin, index) => this.storePin(pin, pinDrives[index], duties[index]));
    this.inputs.forcedVoltages.clear();
    for (const [pinNumber, voltage] of forcedVoltages) this.inputs.forcedVoltages.set(pinNumber, voltage);
    [...this.statesByPart.keys()].forEach((part, index) => Object.assign(part, parts[index]));
    this.timedStates.forEach(({ integrator, overloadMeter }, index) => {
      const { step, overloadWindow } = timedStates[index];
      if (step) integrator?.restoreStep(step);
      if (overloadMeter && overloadWindow) overloadMeter.window = copyOverloadWindow(overloadWindow);
    });
    this.latches.forEach((latch, index) => (latch.latchedIndices = latchStates[index]));
    this.monitor.resetReports();
    this.supplyCurrentMa = 0;
    for (const state of this.states) {
      state.invalidateCache();
      state.solvePeriod();
      state.ledTracker?.reportChanges(state, false);
      state.supplyCurrentMa = 0;
      this.recordSupplyCurrent(state);
    }
    this.revision++;
  }

  /** Returns the mean voltage of an I/O pin, or NaN when it is floating. */
  readPinVoltage(pinNumber: number): number {
    const { state, nodeIndex } = this.pins[pinNumber];
    return state.phaseCount === 1 ? state.solution.voltages[nodeIndex] : state.getMean('voltages', nodeIndex);
  }

  /** Returns the mean current out of an I/O pin. */
  readPinCurrentMa(pinNumber: number): number {
    const { state, index } = this.pins[pinNumber];
    return state.getMean('pinCurrentsMa', index);
  }

  private storePin(pin: PinState, drive: PinDrive, duty: number): void {
    pin.state.driveKey += (drive - pin.drive) * pin.keyWeight;
    if (drive >= PinDrive.Low !== pin.drive >= PinDrive.Low) this.fixedPins ^= pin.exclusiveBit;
    pin.drive = drive;
    if (pin.duty !== duty) pin.state.setChannelDuty(pin, duty);
  }

  private recomputeSubcircuits(states: SubcircuitState[]): void {
    for (const state of states) {
      state.invalidateCache();
      this.updateSubcircuit(state);
    }
    for (const state of states) state.notifyListeners();
  }

  private updateSubcircuit(state: SubcircuitState, timeUs?: number): void {
    if (state.updatePhases(timeUs)) this.scheduleUpdate();
    this.revision++;
    if (state.solution.resistiveSupplyCurrentMa !== state.supplyCurrentMa) this.recordSupplyCurrent(state);
  }

  private scheduleUpdate(): void {
    const { timedStates } = this;
    let earliestUs = Infinity;
    for (let index = 0; index < timedStates.length; index++) {
      const dueUs = timedStates[index].getDueUs();
      if (dueUs < earliestUs) earliestUs = dueUs;
    }
    this.clock?.schedule(earliestUs);
  }

  private recordSupplyCurrent(state: SubcircuitState): void {
    this.supplyCurrentMa += state.solution.resistiveSupplyCurrentMa - state.supplyCurrentMa;
    state.supplyCurrentMa = state.solution.resistiveSupplyCurrentMa;
    if (this.supplyCurrentMa > SUPPLY_OVERLOAD_MA) this.monitor.reportSupplyOverload(this.states, this.supplyCurrentMa);
  }
}
