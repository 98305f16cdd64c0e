import type { Diagnostic } from '../../diagnostics';
import { listTerminalPins, type Netlist } from '../netlist';
import { buildNetwork, getNode, isSupplyNode, type Branch, type Network, type NetworkNode } from '../network';
import { findPartInput, getPartDefinition, normalizeInputValue, type InputValue, type PartInputs } from '../../parts';
import type { PinId, Schematic } from '../schematic';
import { FaultMonitor, SUPPLY_OVERLOAD_MA } from './fault-monitor';
import type { LedCurrentListener } from './led-current-tracker';
import { createAnalysisInputs, MIN_OPERATING_VOLTAGE, NodalAnalysis } from './nodal-analysis';
import { getDriveKeyWeight, PinDrive } from './pin-drive';
import { splitNetwork } from './subcircuit';
import { SubcircuitState, type PwmChannel } from './subcircuit-state';

export interface CircuitSolverOptions {
  /** Called from the constructor or a setter for each LED whose mean current changed. It must not call a setter. */
  onLedCurrent?: LedCurrentListener;
  /** Called from the constructor or a setter, once for each short circuit or excess current. */
  onDiagnostic?: (diagnostic: Diagnostic) => void;
  /** Initial input values by component id, in place of the parts' defaults. */
  inputs?: Record<string, PartInputs>;
}

/** The index of a node, branch or I/O pin within its subcircuit. */
interface StateIndex {
  state: SubcircuitState;
  index: number;
}

interface PinState extends StateIndex, PwmChannel {
  drive: PinDrive;
  nodeIndex: number;
}

/**
 * The voltages and currents of one valid schematic during a run. Each setter updates only the affected subcircuit, and
 * returns a bit mask of the I/O pins whose voltage may have changed.
 */
export class CircuitSolver {
  readonly network: Network;
  readonly netlist: Netlist;
  /** Increases with every change. */
  revision = 0;
  private readonly inputs = createAnalysisInputs();
  private readonly monitor: FaultMonitor;
  private readonly states: SubcircuitState[];
  private readonly pins: PinState[] = [];
  private readonly nodeIndices = new Map<NetworkNode, StateIndex>();
  private readonly branchIndicesByComponent = new Map<string, StateIndex[]>();
  private supplyCurrentMa = 0;

  constructor(schematic: Schematic, options: CircuitSolverOptions = {}) {
    this.network = buildNetwork(schematic);
    this.netlist = this.network.netlist;
    this.monitor = new FaultMonitor(this.network, (diagnostic) => options.onDiagnostic?.(diagnostic));
    for (const { id, type } of schematic.components) {
      this.inputs.partInputs.set(id, { ...getPartDefinition(type).defaultInputs, ...options.inputs?.[id] });
    }
    this.states = splitNetwork(this.network).map(
      (subcircuit) =>
        new SubcircuitState(new NodalAnalysis(subcircuit, this.inputs), this.monitor, options.onLedCurrent),
    );
    for (const state of this.states) this.indexSubcircuit(state);
    this.solveAllSubcircuits();
  }

  /** Sets a constant drive, which ends any PWM on the pin. */
  setPinDrive(pinNumber: number, drive: PinDrive): number {
    const pin = this.pins[pinNumber];
    return pin.drive === drive && pin.duty === 0 ? 0 : this.updatePin(pin, drive, 0);
  }

  /** Drives the pin high for the fraction `duty` of each period, and low for the rest. */
  setPinDuty(pinNumber: number, duty: number): number {
    if (!(duty > 0 && duty < 1)) return this.setPinDrive(pinNumber, duty >= 1 ? PinDrive.High : PinDrive.Low);
    const pin = this.pins[pinNumber];
    return pin.duty === duty ? 0 : this.updatePin(pin, PinDrive.High, duty);
  }

  /** Connects an ideal external source to the pin while it is not an output; null disconnects it. */
  forcePinVoltage(pinNumber: number, voltage: number | null): number {
    const { forcedVoltages } = this.inputs;
    if ((forcedVoltages.get(pinNumber) ?? null) === voltage) return 0;
    if (voltage === null) forcedVoltages.delete(pinNumber);
    else forcedVoltages.set(pinNumber, voltage);
    return this.updateSubcircuit(this.pins[pinNumber].state, true);
  }

  /** Clamps `value` to the part's range. Has no effect on a part that takes no input. */
  setPartInput(componentId: string, value: InputValue, inputName?: string): number {
    const state = this.storePartInput(componentId, value, inputName) && this.findSubcircuitState(componentId);
    return state ? this.updateSubcircuit(state, true) : 0;
  }

  getPartInputs(componentId: string): PartInputs {
    return this.inputs.partInputs.get(componentId) ?? {};
  }

  /** Sets the level of a part's digital output, such as `echo` or `tx`. */
  setPartOutput(componentId: string, isHigh: boolean): number {
    const { outputLevels } = this.inputs;
    if (outputLevels.get(componentId) === isHigh) return 0;
    outputLevels.set(componentId, isHigh);
    const state = this.findSubcircuitState(componentId);
    if (!state) return 0;
    state.selectCache(state.analysis.subcircuit.branches.map(({ component }) => outputLevels.get(component.id)).join());
    return this.updateSubcircuit(state, false);
  }

  /** Reports the faults of the present state and of later states anew, as needed after restoring a snapshot. */
  resetFaults(): void {
    this.monitor.resetReports();
    this.solveAllSubcircuits();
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

  /** Returns the mean voltage of any pin or hole, or NaN when it is floating. */
  getVoltage(pinId: PinId): number {
    return this.getNodeVoltage(getNode(this.network, pinId));
  }

  /** Returns the mean current from the branch's `fromPinId` to its `toPinId`. */
  getBranchCurrentMa(branch: Branch): number {
    const [{ state }] = this.getBranchIndices(branch.component.id);
    return state.getMean('branchCurrentsMa', state.analysis.subcircuit.branches.indexOf(branch));
  }

  /** Returns the magnitude of the largest mean current among the part's elements. */
  getPartCurrentMa(componentId: string): number {
    return this.getBranchIndices(componentId).reduce(
      (largestMa, { state, index }) => Math.max(largestMa, Math.abs(state.getMean('branchCurrentsMa', index))),
      0,
    );
  }

  /** Returns the magnitude of the part's largest current within a PWM period. */
  getPeakCurrentMa(componentId: string): number {
    return Math.max(0, ...this.getBranchIndices(componentId).map(({ state, index }) => state.getPeakCurrentMa(index)));
  }

  /** Whether an active part has its operating voltage. False for a passive part. */
  isPartPowered(componentId: string): boolean {
    return this.getBranchIndices(componentId).some(({ state, index }) => {
      const { element, fromNode, toNode } = state.analysis.subcircuit.branches[index];
      return (
        element.kind === 'load' && this.getNodeVoltage(fromNode) - this.getNodeVoltage(toNode) >= MIN_OPERATING_VOLTAGE
      );
    });
  }

  /** Returns a bit mask of the I/O pins that can affect the voltage at `pinId`. */
  getPinMask(pinId: PinId): number {
    return this.nodeIndices.get(getNode(this.network, pinId))?.state.pinMask ?? 0;
  }

  /** Returns a bit mask of the I/O pins that can affect a voltage at one of the part's pins. */
  getPartPinMask(componentId: string): number {
    const component = this.netlist.componentsById.get(componentId);
    return (component ? listTerminalPins(component) : []).reduce((mask, pinId) => mask | this.getPinMask(pinId), 0);
  }

  private getNodeVoltage(node: NetworkNode): number {
    const location = this.nodeIndices.get(node);
    return location ? location.state.getMean('voltages', location.index) : (node.supplies[0]?.voltage ?? NaN);
  }

  private getBranchIndices(componentId: string): StateIndex[] {
    return this.branchIndicesByComponent.get(componentId) ?? [];
  }

  private indexSubcircuit(state: SubcircuitState): void {
    const { subcircuit, pinNodes } = state.analysis;
    subcircuit.ioPins.forEach(({ pinNumber }, index) => {
      const keyWeight = getDriveKeyWeight(index);
      this.pins[pinNumber] = { state, index, keyWeight, drive: PinDrive.Floating, duty: 0, nodeIndex: pinNodes[index] };
    });
    subcircuit.nodes.forEach((node, index) => {
      if (!isSupplyNode(node)) this.nodeIndices.set(node, { state, index });
    });
    subcircuit.branches.forEach(({ component }, index) => {
      this.branchIndicesByComponent.set(component.id, [...this.getBranchIndices(component.id), { state, index }]);
    });
  }

  /** Returns whether the stored value changed. */
  private storePartInput(componentId: string, value: InputValue, inputName?: string): boolean {
    const component = this.netlist.componentsById.get(componentId);
    const input = component && findPartInput(component.type, inputName);
    if (!input || !('defaultValue' in input)) return false;
    const normalizedValue = normalizeInputValue(input, value);
    if (normalizedValue === undefined) {
      throw new RangeError(`value for ${componentId} must fit its ${input.kind} input, received ${value}`);
    }
    const inputs = this.getPartInputs(componentId);
    if (inputs[input.name] === normalizedValue) return false;
    this.inputs.partInputs.set(componentId, { ...inputs, [input.name]: normalizedValue });
    return true;
  }

  private solveAllSubcircuits(): void {
    let totalMa = 0;
    for (const state of this.states) {
      state.invalidateCache();
      state.updatePhases();
      totalMa += state.solution.resistiveSupplyCurrentMa;
    }
    this.setSupplyCurrent(totalMa);
  }

  private updatePin(pin: PinState, drive: PinDrive, duty: number): number {
    const { state } = pin;
    state.driveKey += (drive - pin.drive) * pin.keyWeight;
    pin.drive = drive;
    if (pin.duty !== duty) state.setChannelDuty(pin, duty);
    return this.updateSubcircuit(state, false);
  }

  private findSubcircuitState(componentId: string): SubcircuitState | undefined {
    return this.branchIndicesByComponent.get(componentId)?.[0].state;
  }

  private updateSubcircuit(state: SubcircuitState, haveInputsChanged: boolean): number {
    const previousCurrentMa = state.solution.resistiveSupplyCurrentMa;
    if (haveInputsChanged) state.invalidateCache();
    state.updatePhases();
    this.revision++;
    const changeMa = state.solution.resistiveSupplyCurrentMa - previousCurrentMa;
    if (changeMa !== 0) this.setSupplyCurrent(this.supplyCurrentMa + changeMa);
    return state.pinMask;
  }

  private setSupplyCurrent(currentMa: number): void {
    this.supplyCurrentMa = currentMa;
    if (currentMa > SUPPLY_OVERLOAD_MA) this.monitor.reportSupplyOverload(this.states, currentMa);
  }
}
