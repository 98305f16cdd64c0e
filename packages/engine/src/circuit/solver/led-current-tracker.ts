import type { NodalAnalysis } from './nodal-analysis';
import type { Solution } from './solution';

export type LedCurrentListener = (componentId: string, meanCurrentMa: number) => void;

/** Notifies a listener when the mean current of one of a subcircuit's LEDs changes. Every LED starts at 0 mA. */
export class LedCurrentTracker {
  private readonly onLedCurrent: LedCurrentListener;
  private readonly componentIds: string[];
  private readonly reportedCurrentsMa: Float64Array;
  private readonly pendingCurrentsMa: Float64Array;
  /** The branch indices of the LEDs that conduct, so that an update never visits the dark ones. */
  private readonly litIndices: Int32Array;
  private litCount = 0;

  constructor({ subcircuit: { branches } }: NodalAnalysis, onLedCurrent: LedCurrentListener) {
    this.onLedCurrent = onLedCurrent;
    this.componentIds = branches.map((branch) => branch.component.id);
    this.reportedCurrentsMa = new Float64Array(branches.length);
    this.pendingCurrentsMa = new Float64Array(branches.length);
    this.litIndices = new Int32Array(branches.length);
  }

  reportChanges(phaseSolutions: Solution[], phaseWeights: number[], phaseCount: number): void {
    const { reportedCurrentsMa, pendingCurrentsMa, litIndices } = this;
    let candidateCount = this.litCount;
    for (let phase = 0; phase < phaseCount; phase++) {
      const { litDiodeIndices, litDiodeCount, branchCurrentsMa } = phaseSolutions[phase];
      for (let index = 0; index < litDiodeCount; index++) {
        const branchIndex = litDiodeIndices[index];
        if (reportedCurrentsMa[branchIndex] === 0 && pendingCurrentsMa[branchIndex] === 0) {
          litIndices[candidateCount++] = branchIndex;
        }
        pendingCurrentsMa[branchIndex] += phaseWeights[phase] * branchCurrentsMa[branchIndex];
      }
    }
    let litCount = 0;
    for (let index = 0; index < candidateCount; index++) {
      const branchIndex = litIndices[index];
      const currentMa = pendingCurrentsMa[branchIndex];
      pendingCurrentsMa[branchIndex] = 0;
      if (currentMa !== 0) litIndices[litCount++] = branchIndex;
      if (currentMa === reportedCurrentsMa[branchIndex]) continue;
      reportedCurrentsMa[branchIndex] = currentMa;
      this.onLedCurrent(this.componentIds[branchIndex], currentMa);
    }
    this.litCount = litCount;
  }
}
