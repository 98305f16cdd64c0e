import type { SubcircuitState } from './subcircuit-state';

/** The index of a node, branch or I/O pin within its subcircuit. */
export interface StateIndex {
  state: SubcircuitState;
  index: number;
}

/** A node of a subcircuit, or a constant voltage: that of a supply, or NaN for a node that nothing can drive. */
export type NodeLocation = StateIndex | number;

function getNodeVoltage(node: NodeLocation): number {
  if (typeof node === 'number') return node;
  const { state, index } = node;
  return state.phaseCount === 1 ? state.solution.voltages[index] : state.getMean('voltages', index);
}

/** Reads the voltage between two nodes with no look-up. */
export class Voltmeter {
  constructor(
    private readonly node: NodeLocation,
    private readonly reference: NodeLocation,
  ) {}

  /** Returns the mean over a PWM period, or NaN if no conducting path joins the nodes. */
  getVoltage(): number {
    const { node, reference } = this;
    const voltage = getNodeVoltage(node) - (typeof reference === 'number' ? reference : getNodeVoltage(reference));
    // NaN fails the comparison, which is faster than `Number.isNaN` on Hermes.
    return voltage < Infinity ? voltage : this.getIslandVoltage();
  }

  /** Returns the fraction of a PWM period for which the voltage is at least `threshold`. */
  getFractionAbove(threshold: number): number {
    const { node, reference } = this;
    if (typeof node === 'number') return this.getVoltage() >= threshold ? 1 : 0;
    if (node.state.phaseCount === 1) {
      const voltage =
        typeof reference === 'number' ? node.state.solution.voltages[node.index] - reference : this.getVoltage();
      return voltage >= threshold ? 1 : 0;
    }
    const { phaseCount, phaseSolutions, phaseWeights } = node.state;
    const minVoltage = getNodeVoltage(reference) + threshold;
    let fraction = 0;
    for (let phase = 0; phase < phaseCount; phase++) {
      if (phaseSolutions[phase].voltages[node.index] >= minVoltage) fraction += phaseWeights[phase];
    }
    return fraction;
  }

  private getIslandVoltage(): number {
    const { node, reference } = this;
    if (typeof node === 'number' || typeof reference === 'number' || node.state !== reference.state) return NaN;
    const { phaseCount, phaseSolutions, phaseWeights } = node.state;
    let mean = 0;
    for (let phase = 0; phase < phaseCount; phase++) {
      const { islands } = phaseSolutions[phase];
      if (!islands || islands.roots[node.index] !== islands.roots[reference.index]) return NaN;
      mean += phaseWeights[phase] * (islands.voltages[node.index] - islands.voltages[reference.index]);
    }
    return mean;
  }
}

/** Reads the current of one branch with no look-up. */
export class Ammeter {
  constructor(private readonly branch: StateIndex) {}

  /** Returns the mean over a PWM period, from the branch's `fromPinId` to its `toPinId`. */
  getMeanMa(): number {
    return this.branch.state.getMean('branchCurrentsMa', this.branch.index);
  }

  /** Returns the largest magnitude within a PWM period. */
  getPeakMa(): number {
    const { state, index } = this.branch;
    let peakMa = 0;
    for (let phase = 0; phase < state.phaseCount; phase++) {
      peakMa = Math.max(peakMa, Math.abs(state.phaseSolutions[phase].branchCurrentsMa[index]));
    }
    return peakMa;
  }

  /** Whether the I/O pins around the branch source or sink at least half as much current as it carries. */
  isDrivenByIoPin(): boolean {
    const { state, index } = this.branch;
    return state.phaseSolutions.slice(0, state.phaseCount).some(({ branchCurrentsMa, pinCurrentsMa }) => {
      const sumCurrents = (sign: number): number =>
        pinCurrentsMa.reduce((sum, currentMa) => sum + Math.max(0, sign * currentMa), 0);
      const currentMa = Math.abs(branchCurrentsMa[index]);
      return currentMa === this.getPeakMa() && 2 * Math.max(sumCurrents(1), sumCurrents(-1)) >= currentMa;
    });
  }
}
