import type { Period } from './solution';

export type LedCurrentListener = (meanCurrentMa: number) => void;

/** Notifies a listener when the mean current of one of a subcircuit's LEDs changes. Every LED starts at 0 mA. */
export class LedCurrentTracker {
  private readonly listeners: (LedCurrentListener | null)[];
  private readonly reportedCurrentsMa: Float64Array;
  private readonly pendingCurrentsMa: Float64Array;
  /** The branch indices of the LEDs that conduct, so that an update never visits the dark ones. */
  private readonly litIndices: Int32Array;
  private litCount = 0;

  constructor(branchCount: number) {
    this.listeners = new Array<LedCurrentListener | null>(branchCount).fill(null);
    this.reportedCurrentsMa = new Float64Array(branchCount);
    this.pendingCurrentsMa = new Float64Array(branchCount);
    this.litIndices = new Int32Array(branchCount);
  }

  setListener(branchIndex: number, listener: LedCurrentListener): void {
    this.listeners[branchIndex] = listener;
  }

  reportChanges({ phaseSolutions, phaseWeights, phaseCount }: Period, callsListeners: boolean): void {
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
      if (callsListeners) this.listeners[branchIndex]?.(currentMa);
    }
    this.litCount = litCount;
  }
}
