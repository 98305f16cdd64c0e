export const NO_ISLAND = -1;

/**
 * Solves a linear resistive network by star-mesh (Kron) elimination. Each pivot is a sum of conductances, never a
 * difference, so 1 µΩ beside 10 MΩ loses no precision, and a pivot of exactly 0 identifies a floating island.
 */
export class ConductanceMatrix {
  readonly voltages: Float64Array;
  /** For each node with no path to a fixed node, the node of its island that was taken as 0 V; else `NO_ISLAND`. */
  readonly islandRoots: Int32Array;
  readonly fixedFlags: Uint8Array;
  private readonly nodeCount: number;
  /** Upper triangle, row-major: the conductance between two unknown nodes. */
  private readonly mutualConductances: Float64Array;
  /** The conductance from each unknown node to all fixed nodes. */
  private readonly fixedConductances: Float64Array;
  private readonly injectedCurrents: Float64Array;
  private readonly neighbors: Int32Array;
  private hasMutualConductance = false;

  constructor(nodeCount: number) {
    this.nodeCount = nodeCount;
    this.voltages = new Float64Array(nodeCount);
    this.islandRoots = new Int32Array(nodeCount);
    this.fixedFlags = new Uint8Array(nodeCount);
    this.mutualConductances = new Float64Array(nodeCount * nodeCount);
    this.fixedConductances = new Float64Array(nodeCount);
    this.injectedCurrents = new Float64Array(nodeCount);
    this.neighbors = new Int32Array(nodeCount);
  }

  /** Must precede the `addBranch` calls that touch `node`. */
  fixVoltage(node: number, voltage: number): void {
    this.fixedFlags[node] = 1;
    this.voltages[node] = voltage;
  }

  injectCurrent(node: number, current: number): void {
    this.injectedCurrents[node] += current;
  }

  /** Connects `node` through `conductance` to a constant `voltage`. */
  addSource(node: number, conductance: number, voltage: number): void {
    this.fixedConductances[node] += conductance;
    this.injectedCurrents[node] += conductance * voltage;
  }

  /** Adds a branch whose current is `conductance * (V[fromNode] - V[toNode] - voltageDrop)`. */
  addBranch(fromNode: number, toNode: number, conductance: number, voltageDrop: number): void {
    const { fixedFlags, injectedCurrents } = this;
    if (fixedFlags[toNode] === 1) {
      this.addSource(fromNode, conductance, this.voltages[toNode] + voltageDrop);
    } else if (fixedFlags[fromNode] === 1) {
      this.addSource(toNode, conductance, this.voltages[fromNode] - voltageDrop);
    } else if (fromNode !== toNode) {
      this.mutualConductances[Math.min(fromNode, toNode) * this.nodeCount + Math.max(fromNode, toNode)] += conductance;
      this.hasMutualConductance = true;
      injectedCurrents[fromNode] += conductance * voltageDrop;
      injectedCurrents[toNode] -= conductance * voltageDrop;
    }
  }

  /** Fills `voltages` and `islandRoots`, then clears the branches and injected currents. Fixed nodes stay fixed. */
  solveVoltages(): void {
    const { nodeCount, fixedFlags, hasMutualConductance } = this;
    for (let node = 0; hasMutualConductance && node < nodeCount; node++) {
      if (fixedFlags[node] === 0) this.eliminateNode(node);
    }
    this.islandRoots.fill(NO_ISLAND);
    for (let node = nodeCount - 1; node >= 0; node--) {
      if (fixedFlags[node] === 0) this.substituteNode(node);
    }
    if (hasMutualConductance) this.mutualConductances.fill(0);
    this.hasMutualConductance = false;
    this.fixedConductances.fill(0);
    this.injectedCurrents.fill(0);
  }

  private eliminateNode(node: number): void {
    const { nodeCount, mutualConductances, fixedConductances, injectedCurrents, neighbors } = this;
    const rowOffset = node * nodeCount;
    let pivot = fixedConductances[node];
    let neighborCount = 0;
    for (let other = node + 1; other < nodeCount; other++) {
      if (mutualConductances[rowOffset + other] === 0) continue;
      pivot += mutualConductances[rowOffset + other];
      neighbors[neighborCount++] = other;
    }
    for (let index = 0; index < neighborCount; index++) {
      const neighbor = neighbors[index];
      const factor = mutualConductances[rowOffset + neighbor] / pivot;
      fixedConductances[neighbor] += factor * fixedConductances[node];
      injectedCurrents[neighbor] += factor * injectedCurrents[node];
      for (let otherIndex = index + 1; otherIndex < neighborCount; otherIndex++) {
        const other = neighbors[otherIndex];
        mutualConductances[neighbor * nodeCount + other] += factor * mutualConductances[rowOffset + other];
      }
    }
  }

  private substituteNode(node: number): void {
    const { nodeCount, mutualConductances, voltages, islandRoots, hasMutualConductance } = this;
    let pivot = this.fixedConductances[node];
    let current = this.injectedCurrents[node];
    for (let other = node + 1; hasMutualConductance && other < nodeCount; other++) {
      const conductance = mutualConductances[node * nodeCount + other];
      if (conductance === 0) continue;
      pivot += conductance;
      current += conductance * voltages[other];
      islandRoots[node] = islandRoots[other];
    }
    if (pivot === 0) islandRoots[node] = node;
    voltages[node] = pivot === 0 ? 0 : current / pivot;
  }
}
