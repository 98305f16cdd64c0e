import { findPinByRole } from '../../parts';
import type { Link } from '../netlist';
import { canFeedNode, getFeedingPin, getNode, type NetworkNode } from '../network';
import { createPinId, type PinId } from '../schematic';
import type { CircuitSolver } from './circuit-solver';
import { ConductanceMatrix } from './conductance-matrix';

const MIN_LINK_CURRENT_MA = 1e-6;

/** Derives the currents in wires and pins from a solver's present state, on demand. */
export class CircuitProbe {
  private readonly solver: CircuitSolver;
  private readonly linksByWire = new Map<string, Link>();
  private readonly linkCurrentsMa = new Map<Link, number>();
  private revision = 0;

  constructor(solver: CircuitSolver) {
    this.solver = solver;
    for (const link of solver.netlist.nets.flatMap((net) => net.links)) {
      if (link.wireId !== undefined) this.linksByWire.set(link.wireId, link);
    }
  }

  /** Returns the mean current from the wire's `fromPin` to its `toPin`. */
  getWireCurrentMa(wireId: string): number {
    const link = this.linksByWire.get(wireId);
    if (!link) throw new RangeError(`wireId must be a wire of the schematic, received ${wireId}`);
    return this.getLinkCurrentMa(link);
  }

  /** Returns the mean current into the part at `pinId`; a pin that supplies current has a negative value. */
  getPinCurrentMa(pinId: PinId): number {
    let currentMa = 0;
    for (const link of getNode(this.solver.network, pinId).net.links) {
      if (link.toPin === pinId) currentMa += this.getLinkCurrentMa(link);
      if (link.fromPin === pinId) currentMa -= this.getLinkCurrentMa(link);
    }
    return currentMa;
  }

  /** Returns the voltage between a part's supply pins or its two ends. NaN if it has neither, or if they float. */
  getPartVoltage(componentId: string): number {
    const branches = this.solver.listBranches(componentId);
    const [first] = branches;
    if (!first || first.component.type === 'uno') return NaN;
    const [supplyPin, groundPin] = (['supply', 'ground'] as const).map((role) =>
      findPinByRole(first.component.type, role),
    );
    if (first.element.kind !== 'load' && supplyPin && groundPin) {
      return this.solver.getVoltage(createPinId(componentId, supplyPin), createPinId(componentId, groundPin));
    }
    if (first.element.kind === 'load' || first.element.kind === 'transistor') {
      return this.solver.getVoltage(first.fromPinId, first.toPinId);
    }
    const isSeries = branches.every((branch, index) => index === 0 || branch.fromPinId === branches[index - 1].toPinId);
    return isSeries ? this.solver.getVoltage(first.fromPinId, branches[branches.length - 1].toPinId) : NaN;
  }

  private getLinkCurrentMa(link: Link): number {
    if (this.revision !== this.solver.revision) this.linkCurrentsMa.clear();
    this.revision = this.solver.revision;
    if (!this.linkCurrentsMa.has(link)) this.distributeCurrents(getNode(this.solver.network, link.fromPin));
    return this.linkCurrentsMa.get(link) ?? 0;
  }

  /** Solves the net as a network of equal resistances, so that parallel wires share their current. */
  private distributeCurrents(node: NetworkNode): void {
    const { junctionIds, links } = node.net;
    const matrix = new ConductanceMatrix(junctionIds.length);
    const getIndex = (junctionId: PinId): number => junctionIds.indexOf(junctionId);
    for (const supply of node.supplies) matrix.fixVoltage(getIndex(supply.pinId), 0);
    for (const { pinId, pinNumber } of node.ioPins) {
      matrix.injectCurrent(getIndex(pinId), this.solver.readPinCurrentMa(pinNumber));
    }
    for (const branch of this.solver.network.branches) {
      if (!canFeedNode(branch, node)) continue;
      const currentMa = this.solver.getBranchCurrentMa(branch);
      const feedingPin = getFeedingPin(branch, currentMa);
      if (feedingPin.node === node) matrix.injectCurrent(getIndex(feedingPin.pinId), -currentMa);
      if (branch.toNode === node) matrix.injectCurrent(getIndex(branch.toPinId), currentMa);
    }
    for (const link of links) matrix.addBranch(getIndex(link.fromJunction), getIndex(link.toJunction), 1, 0);
    matrix.solveVoltages();
    for (const link of links) {
      const currentMa = matrix.voltages[getIndex(link.fromJunction)] - matrix.voltages[getIndex(link.toJunction)];
      this.linkCurrentsMa.set(link, Math.abs(currentMa) < MIN_LINK_CURRENT_MA ? 0 : currentMa);
    }
  }
}
