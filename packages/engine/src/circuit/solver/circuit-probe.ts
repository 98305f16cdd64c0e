import type { Link } from '../netlist';
import { getNode, type NetworkNode } from '../network';
import type { PinId } from '../schematic';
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

  /** Returns the voltage between a part's two ends or its supply pins. NaN for a board, or if a pin is floating. */
  getPartVoltage(componentId: string): number {
    const branches = this.solver.network.branches.filter(
      ({ component, element }) => component.id === componentId && component.type !== 'uno' && element.kind !== 'output',
    );
    if (branches.length === 0) return NaN;
    return (
      this.solver.getVoltage(branches[0].fromPinId) - this.solver.getVoltage(branches[branches.length - 1].toPinId)
    );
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
    for (const branch of node.branches) {
      const currentMa = this.solver.getBranchCurrentMa(branch);
      if (branch.fromNode === node) matrix.injectCurrent(getIndex(branch.fromPinId), -currentMa);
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
