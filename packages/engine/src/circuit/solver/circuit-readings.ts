import type { Netlist } from '../netlist';
import {
  canFeedNode,
  getFeedingPin,
  getNode,
  isSupplyNode,
  type Branch,
  type Network,
  type NetworkNode,
} from '../network';
import type { PinId } from '../schematic';
import type { LedCurrentListener } from './led-current-tracker';
import { THRESHOLD_TOLERANCE } from './logic-levels';
import { Ammeter, Voltmeter, type NodeLocation, type StateIndex } from './meters';
import type { ChangeListener, SubcircuitState } from './subcircuit-state';

/** Reads and watches the solved subcircuits of a network by pin, branch and part. */
export class CircuitReadings {
  readonly netlist: Netlist;
  private readonly nodeIndices = new Map<NetworkNode, StateIndex>();
  private readonly branchIndices = new Map<Branch, StateIndex>();
  private readonly branchesByComponent = new Map<string, Branch[]>();

  constructor(
    readonly network: Network,
    protected readonly states: SubcircuitState[],
  ) {
    this.netlist = network.netlist;
    for (const state of states) {
      const { nodes, branches } = state.analysis.subcircuit;
      nodes.forEach((node, index) => {
        if (!isSupplyNode(node)) this.nodeIndices.set(node, { state, index });
      });
      branches.forEach((branch, index) => this.branchIndices.set(branch, { state, index }));
    }
    for (const branch of network.branches) {
      this.branchesByComponent.set(branch.component.id, [...this.listBranches(branch.component.id), branch]);
    }
  }

  /** Lists a part's branches in the order of its elements. */
  listBranches(componentId: string): Branch[] {
    return this.branchesByComponent.get(componentId) ?? [];
  }

  /** Calls `listener` after a change that can affect an I/O pin in `pinMask`. */
  watchIoPins(pinMask: number, listener: ChangeListener): void {
    for (const state of this.states) if (state.pinMask & pinMask) state.listeners.push(listener);
  }

  /** Calls `listener` after a change that can affect the net of one of `pinIds`, whatever drives it. */
  watchNets(pinIds: readonly PinId[], listener: ChangeListener): void {
    for (const state of new Set(pinIds.map((pinId) => this.findState(pinId)))) state?.listeners.push(listener);
  }

  /** Calls `listener` with the mean current of an LED, which has one listener, or of a diode such as a backlight. */
  watchLed(led: Branch, listener: LedCurrentListener): void {
    const { state, index } = this.locateBranch(led);
    if (led.element.kind === 'led') state.ledTracker?.setListener(index, listener);
    else state.listeners.push(() => listener(state.getMean('branchCurrentsMa', index)));
  }

  /** Measures against ground unless `referencePinId` is given. */
  createVoltmeter(pinId: PinId, referencePinId?: PinId): Voltmeter {
    return new Voltmeter(this.locateNode(pinId), referencePinId ? this.locateNode(referencePinId) : 0);
  }

  createAmmeter(branch: Branch): Ammeter {
    return new Ammeter(this.locateBranch(branch));
  }

  /** Returns the mean voltage of any pin or hole, or NaN when it is floating. */
  getVoltage(pinId: PinId, referencePinId?: PinId): number {
    return this.createVoltmeter(pinId, referencePinId).getVoltage();
  }

  /** Returns the mean current from the branch's `fromPinId` to its `toPinId`. */
  getBranchCurrentMa(branch: Branch): number {
    // A battery that is a supply feeds many subcircuits.
    if (branch.fromNode.supplies[0]?.source === branch) return -this.sumOutflowsMa(branch.fromNode, branch);
    if (branch.toNode.supplies[0]?.source === branch) return this.sumOutflowsMa(branch.toNode, branch);
    return this.createAmmeter(branch).getMeanMa();
  }

  /** Returns the magnitude of the largest mean current among the part's elements. */
  getPartCurrentMa(componentId: string): number {
    return Math.max(0, ...this.listBranches(componentId).map((branch) => Math.abs(this.getBranchCurrentMa(branch))));
  }

  /** Returns a test of whether an active part has its operating voltage, or null for a passive part. */
  createPowerTest(componentId: string): (() => boolean) | null {
    for (const { element, fromPinId, toPinId } of this.listBranches(componentId)) {
      if (element.kind !== 'load') continue;
      const supply = this.createVoltmeter(fromPinId, toPinId);
      return () => supply.getVoltage() >= element.minVoltage - THRESHOLD_TOLERANCE;
    }
    return null;
  }

  isPartPowered(componentId: string): boolean {
    return this.createPowerTest(componentId)?.() ?? false;
  }

  /** Returns a bit mask of the I/O pins that can affect the voltage at `pinId` other than through a part's behaviour. */
  getPinMask(pinId: PinId): number {
    return this.findState(pinId)?.pinMask ?? 0;
  }

  private sumOutflowsMa(node: NetworkNode, excludedBranch: Branch): number {
    let outflowMa = 0;
    for (const branch of this.network.branches) {
      if (branch === excludedBranch || !canFeedNode(branch, node)) continue;
      const currentMa = this.getBranchCurrentMa(branch);
      outflowMa +=
        currentMa * (Number(getFeedingPin(branch, currentMa).node === node) - Number(branch.toNode === node));
    }
    return outflowMa;
  }

  private findState(pinId: PinId): SubcircuitState | undefined {
    return this.nodeIndices.get(getNode(this.network, pinId))?.state;
  }

  private locateNode(pinId: PinId): NodeLocation {
    const node = getNode(this.network, pinId);
    return this.nodeIndices.get(node) ?? node.supplies[0]?.voltage ?? NaN;
  }

  private locateBranch(branch: Branch): StateIndex {
    const location = this.branchIndices.get(branch);
    if (!location) throw new RangeError(`branch must belong to the solver's network, received ${branch.fromPinId}`);
    return location;
  }
}
