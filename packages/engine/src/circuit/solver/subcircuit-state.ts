import type { FaultMonitor } from './fault-monitor';
import { LedCurrentTracker, type LedCurrentListener } from './led-current-tracker';
import type { NodalAnalysis } from './nodal-analysis';
import { createSolution, type Solution } from './solution';

/** Holds every state of a multiplexed 7 × 7 LED matrix, in about 4 MB. */
const MAX_CACHED_SOLUTION_COUNT = 4096;

export type Quantity = 'voltages' | 'branchCurrentsMa' | 'pinCurrentsMa';

export interface PwmChannel {
  duty: number;
  /** Subtracting this from a drive key changes the pin from high to low. */
  keyWeight: number;
}

/**
 * The present state of one subcircuit, with its operating points cached by drive key. All PWM pins rise together and
 * fall in order of duty, so a period with N of them is a weighted sum of at most N + 1 DC phases.
 */
export class SubcircuitState {
  readonly analysis: NodalAnalysis;
  /** One bit for each I/O pin of the subcircuit, by pin number. */
  readonly pinMask: number;
  /** PWM pins count as high. */
  driveKey = 0;
  /** The first phase. */
  solution: Solution;
  phaseCount = 0;
  private readonly monitor: FaultMonitor;
  /** Sorted by ascending duty. */
  private readonly pwmChannels: PwmChannel[] = [];
  private readonly phaseSolutions: Solution[] = [];
  private readonly phaseWeights: number[] = [];
  private readonly cachesByOutputKey = new Map<string, Map<number, Solution>>();
  private cache = new Map<number, Solution>();
  /** The first `cachedCount` entries are in the cache; the others are reused after an invalidation. */
  private readonly solutionPool: Solution[];
  private cachedCount = 0;
  private readonly ledTracker: LedCurrentTracker | null;

  constructor(analysis: NodalAnalysis, monitor: FaultMonitor, onLedCurrent?: LedCurrentListener) {
    this.analysis = analysis;
    this.monitor = monitor;
    this.pinMask = analysis.subcircuit.ioPins.reduce((mask, ioPin) => mask | (1 << ioPin.pinNumber), 0);
    this.solution = createSolution(analysis.subcircuit);
    this.solutionPool = [this.solution];
    this.ledTracker =
      onLedCurrent && analysis.diodeIndices.length > 0 ? new LedCurrentTracker(analysis, onLedCurrent) : null;
  }

  /** A `duty` of 0 removes the channel. */
  setChannelDuty(channel: PwmChannel, duty: number): void {
    const { pwmChannels } = this;
    if (channel.duty > 0) {
      for (let index = pwmChannels.indexOf(channel) + 1; index < pwmChannels.length; index++) {
        pwmChannels[index - 1] = pwmChannels[index];
      }
      pwmChannels.pop();
    }
    channel.duty = duty;
    if (duty === 0) return;
    let index = pwmChannels.length;
    for (; index > 0 && pwmChannels[index - 1].duty > duty; index--) pwmChannels[index] = pwmChannels[index - 1];
    pwmChannels[index] = channel;
  }

  /** Selects the cache for the levels of the parts' digital outputs that `outputKey` names. `updatePhases` must follow. */
  selectCache(outputKey: string): void {
    this.cache = this.cachesByOutputKey.get(outputKey) ?? new Map<number, Solution>();
    this.cachesByOutputKey.set(outputKey, this.cache);
  }

  /** Discards the cached operating points. `updatePhases` must follow. */
  invalidateCache(): void {
    this.cachesByOutputKey.clear();
    this.cache.clear();
    this.cachedCount = 0;
  }

  updatePhases(): void {
    if (this.cachedCount >= MAX_CACHED_SOLUTION_COUNT) this.invalidateCache();
    // Most changes are an edge in a subcircuit with no PWM, whose one phase keeps its weight.
    if (this.phaseCount !== 1 || this.pwmChannels.length > 0) this.splitPeriod();
    else this.phaseSolutions[0] = this.solution = this.cache.get(this.driveKey) ?? this.computeSolution(this.driveKey);
    if (this.ledTracker) this.ledTracker.reportChanges(this.phaseSolutions, this.phaseWeights, this.phaseCount);
  }

  /** Returns the mean over one PWM period. */
  getMean(quantity: Quantity, index: number): number {
    let mean = 0;
    for (let phase = 0; phase < this.phaseCount; phase++) {
      mean += this.phaseWeights[phase] * this.phaseSolutions[phase][quantity][index];
    }
    return mean;
  }

  getPeakCurrentMa(branchIndex: number): number {
    let peakMa = 0;
    for (let phase = 0; phase < this.phaseCount; phase++) {
      peakMa = Math.max(peakMa, Math.abs(this.phaseSolutions[phase].branchCurrentsMa[branchIndex]));
    }
    return peakMa;
  }

  private splitPeriod(): void {
    const { pwmChannels, phaseSolutions, phaseWeights, cache } = this;
    const channelCount = pwmChannels.length;
    let driveKey = this.driveKey;
    let phaseCount = 0;
    let phaseStart = 0;
    for (let index = 0; index < channelCount; index++) {
      const phaseEnd = pwmChannels[index].duty;
      if (phaseEnd > phaseStart) {
        phaseSolutions[phaseCount] = cache.get(driveKey) ?? this.computeSolution(driveKey);
        phaseWeights[phaseCount++] = phaseEnd - phaseStart;
        phaseStart = phaseEnd;
      }
      driveKey -= pwmChannels[index].keyWeight;
    }
    phaseSolutions[phaseCount] = cache.get(driveKey) ?? this.computeSolution(driveKey);
    phaseWeights[phaseCount++] = 1 - phaseStart;
    this.phaseCount = phaseCount;
    this.solution = phaseSolutions[0];
  }

  private computeSolution(driveKey: number): Solution {
    const solution = (this.solutionPool[this.cachedCount] ??= createSolution(this.analysis.subcircuit));
    this.cachedCount++;
    this.analysis.solveOperatingPoint(driveKey, solution);
    this.cache.set(driveKey, solution);
    this.monitor.inspectSolution(this.analysis, solution);
    return solution;
  }
}
