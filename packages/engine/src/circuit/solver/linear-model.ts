import type { Element } from '../../parts';
import { PULL_UP_OHMS, SUPPLY_VOLTAGE } from '../../parts/uno';
import type { Branch, NetworkNode } from '../network';
import { ConductanceMatrix } from './conductance-matrix';
import { PinDrive } from './pin-drive';
import type { Subcircuit } from './subcircuit';

/** Represents a closed switch, a potentiometer at its end, and an ideal output. */
export const MAX_CONDUCTANCE = 1e6;

export interface IndexedElement<Kind extends Element['kind']> {
  index: number;
  branch: Branch;
  element: Extract<Element, { kind: Kind }>;
}

/**
 * A subcircuit with each element in one of its linear regions. Arrays are indexed like its `branches` or `ioPins`. A
 * branch carries `conductance * (V[fromNode] - V[toNode] - voltageDrop)` amperes.
 */
export class LinearModel {
  readonly matrix: ConductanceMatrix;
  readonly fromNodes: number[];
  readonly toNodes: number[];
  /** 0 for a branch that does not conduct. */
  readonly conductances: Float64Array;
  readonly voltageDrops: number[];
  readonly pinNodes: number[];
  /** The `PinDrive` of each I/O pin. */
  readonly pinDrives: Uint8Array;

  constructor(readonly subcircuit: Subcircuit) {
    const { nodes, branches, ioPins } = subcircuit;
    this.fromNodes = branches.map((branch) => this.getNodeIndex(branch.fromNode));
    this.toNodes = branches.map((branch) => this.getNodeIndex(branch.toNode));
    this.conductances = new Float64Array(branches.length);
    this.voltageDrops = branches.map(() => 0);
    this.pinNodes = ioPins.map((ioPin) => this.getNodeIndex(ioPin.node));
    this.pinDrives = new Uint8Array(ioPins.length);
    this.matrix = new ConductanceMatrix(nodes.length);
    this.matrix.voltages.set(nodes.map((node) => node.supplies[0]?.voltage ?? 0));
  }

  getNodeIndex(node: NetworkNode): number {
    return this.subcircuit.nodes.indexOf(node);
  }

  listElements<Kind extends Element['kind']>(...kinds: Kind[]): IndexedElement<Kind>[] {
    const isListed = (element: Element): element is Extract<Element, { kind: Kind }> =>
      kinds.some((kind) => kind === element.kind);
    return this.subcircuit.branches.flatMap((branch, index) =>
      isListed(branch.element) ? { index, branch, element: branch.element } : [],
    );
  }

  /** Returns NaN if no conducting path joins the nodes. */
  getVoltageBetween(node: number, referenceNode: number): number {
    const { voltages, islandRoots } = this.matrix;
    return islandRoots[node] === islandRoots[referenceNode] ? voltages[node] - voltages[referenceNode] : NaN;
  }

  getCurrentAmps(index: number): number {
    const { voltages } = this.matrix;
    const voltage = voltages[this.fromNodes[index]] - voltages[this.toNodes[index]] - this.voltageDrops[index];
    return this.conductances[index] * voltage;
  }

  solveVoltages(): void {
    const { matrix, conductances, fromNodes, toNodes, voltageDrops, pinDrives, pinNodes } = this;
    for (let index = 0, count = fromNodes.length; index < count; index++) {
      const conductance = conductances[index];
      if (conductance !== 0) matrix.addBranch(fromNodes[index], toNodes[index], conductance, voltageDrops[index]);
    }
    for (
      let index = pinDrives.indexOf(PinDrive.PullUp);
      index >= 0;
      index = pinDrives.indexOf(PinDrive.PullUp, index + 1)
    ) {
      matrix.addSource(pinNodes[index], 1 / PULL_UP_OHMS, SUPPLY_VOLTAGE);
    }
    matrix.solveVoltages();
  }
}
