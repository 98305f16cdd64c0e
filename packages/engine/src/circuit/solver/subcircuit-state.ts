import type { AnalysisInputs, PartSettings } from './analysis-inputs';
import { CapacitorIntegrator } from './capacitor-integrator';
import type { FaultMonitor } from './fault-monitor';
import { LedCurrentTracker } from './led-current-tracker';
import { NodalAnalysis } from './nodal-analysis';
import { OverloadMeter } from './overload-meter';
import { createSolution, type Period, type Solution } from './solution';
import type { Subcircuit } from './subcircuit';
import type { Transistors } from './transistors';

/** Holds every state of a multiplexed 7 × 7 LED matrix, in about 4 MB. */
const MAX_CACHED_SOLUTION_COUNT = 4096;

export type Quantity = 'voltages' | 'branchCurrentsMa' | 'pinCurrentsMa';

/** Receives a bit mask of the I/O pins whose voltage may have changed. */
export type ChangeListener = (pinMask: number) => void;

export interface PwmChannel {
  duty: number;
  /** Subtracting this from a drive key changes the pin from high to low. */
  keyWeight: number;
}

/**
 * The present state of one subcircuit, with its operating points cached by drive key. All PWM pins rise together and
 * fall in order of duty, so a period with N of them is a weighted sum of at most N + 1 DC phases.
 */
export class SubcircuitState implements Period {
  readonly analysis: NodalAnalysis;
  /** One bit for each I/O pin of the subcircuit, by pin number. */
  readonly pinMask: number;
  /** For each part that has an element here, the bits of its levels that the subcircuit depends on. */
  readonly levelMasks = new Map<PartSettings, number>();
  readonly listeners: ChangeListener[] = [];
  readonly phaseSolutions: Solution[] = [];
  readonly phaseWeights: number[] = [];
  readonly ledTracker: LedCurrentTracker | null;
  readonly integrator: CapacitorIntegrator | null;
  readonly overloadMeter: OverloadMeter | null;
  /** Null unless the subcircuit's transistors can hold a state. */
  readonly latch: Transistors | null;
  /** Whether `getDueUs` can be finite. */
  readonly isTimed: boolean;
  /** Whether the subcircuit is one I/O pin and no branch. */
  readonly isUnloaded: boolean;
  /** PWM pins count as high. */
  driveKey = 0;
  /** The first phase. */
  solution: Solution;
  phaseCount = 0;
  /** The solver's record of `solution.resistiveSupplyCurrentMa`. */
  supplyCurrentMa = 0;
  /** Sorted by ascending duty. */
  private readonly pwmChannels: PwmChannel[] = [];
  private readonly levelSources: [part: PartSettings, mask: number][];
  private readonly cachesByLevelKey = new Map<string, Map<number, Solution>>();
  private cache = new Map<number, Solution>();
  /** The first `cachedCount` entries are in the cache; the others are reused after an invalidation. */
  private readonly solutionPool: Solution[];
  private cachedCount = 0;
  /** By drive key. These solutions omit the capacitors, so they stay valid from one integration step to the next. */
  private readonly resistiveCache: Map<number, Solution> | undefined;

  /** Without `clock`, capacitors are open circuits and transistors hold no state. */
  constructor(
    subcircuit: Subcircuit,
    inputs: AnalysisInputs,
    private readonly monitor: FaultMonitor,
    private readonly clock: { getTimeUs(): number } | undefined,
  ) {
    const analysis = new NodalAnalysis(subcircuit, inputs);
    this.analysis = analysis;
    this.pinMask = subcircuit.ioPins.reduce((mask, ioPin) => mask | (1 << ioPin.pinNumber), 0);
    for (const { component, element } of subcircuit.branches) {
      const part = inputs.getPart(component.id);
      this.levelMasks.set(part, (this.levelMasks.get(part) ?? 0) | (element.levelMask ?? 0));
    }
    this.levelSources = [...this.levelMasks].filter(([, mask]) => mask !== 0);
    this.solution = createSolution(subcircuit);
    this.solutionPool = [this.solution];
    this.ledTracker = analysis.ledIndices.length > 0 ? new LedCurrentTracker(subcircuit.branches.length) : null;
    this.integrator = clock && analysis.capacitors.length > 0 ? new CapacitorIntegrator(analysis, this) : null;
    this.resistiveCache = this.integrator ? new Map() : undefined;
    this.overloadMeter = clock && analysis.hasMultiplexedLed ? new OverloadMeter(monitor.onDiagnostic) : null;
    this.latch = clock && analysis.transistors?.canLatch ? analysis.transistors : null;
    this.isTimed = this.integrator !== null || this.overloadMeter !== null;
    this.isUnloaded = subcircuit.branches.length === 0 && subcircuit.ioPins.length === 1;
  }

  /** The time at which `updatePhases` must be called even if nothing changes. */
  getDueUs(): number {
    return Math.min(this.integrator?.step.dueUs ?? Infinity, this.overloadMeter?.window.dueUs ?? Infinity);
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

  /** Selects the cache for the present levels of the parts. `updatePhases` must follow. */
  selectCache(): void {
    const { levelSources } = this;
    let levelKey = '';
    for (let index = 0; index < levelSources.length; index++) {
      levelKey += String.fromCharCode(levelSources[index][0].levels & levelSources[index][1]);
    }
    let cache = this.cachesByLevelKey.get(levelKey);
    if (!cache) this.cachesByLevelKey.set(levelKey, (cache = new Map<number, Solution>()));
    this.cache = cache;
    this.resistiveCache?.clear();
  }

  /** Discards the cached operating points. `updatePhases` must follow. */
  invalidateCache(): void {
    this.resistiveCache?.clear();
    this.discardSolutions();
  }

  /** As `invalidateCache`, where only the capacitors have changed. */
  discardSolutions(): void {
    if (this.resistiveCache && this.resistiveCache.size >= MAX_CACHED_SOLUTION_COUNT) this.resistiveCache.clear();
    this.cachesByLevelKey.clear();
    this.cache.clear();
    this.cachedCount = 0;
  }

  /** `timeUs` defaults to the present. Returns whether `getDueUs` may have changed. */
  updatePhases(timeUs?: number): boolean {
    const { integrator, overloadMeter, ledTracker } = this;
    if (integrator) integrator.startStep(timeUs ?? this.clock?.getTimeUs() ?? 0);
    else this.solvePeriod();
    if (this.latch?.recordLatchState(this.solution)) this.invalidateCache();
    const isMetered = overloadMeter !== null && overloadMeter.shouldRecord(this);
    if (isMetered) overloadMeter.recordPeriod(this, timeUs ?? this.clock?.getTimeUs() ?? 0);
    if (ledTracker) ledTracker.reportChanges(this, true);
    return isMetered || integrator !== null;
  }

  solvePeriod(): void {
    if (this.cachedCount >= MAX_CACHED_SOLUTION_COUNT) this.invalidateCache();
    // Most changes are an edge in a subcircuit with no PWM, whose one phase keeps its weight.
    if (this.phaseCount !== 1 || this.pwmChannels.length > 0) this.splitPeriod();
    else this.phaseSolutions[0] = this.solution = this.cache.get(this.driveKey) ?? this.computeSolution(this.driveKey);
  }

  notifyListeners(unchangedPins = 0): void {
    const { listeners } = this;
    const pinMask = this.pinMask & ~unchangedPins;
    for (let index = 0, count = listeners.length; index < count; index++) listeners[index](pinMask);
  }

  /** Returns the mean over one PWM period. */
  getMean(quantity: Quantity, index: number): number {
    let mean = 0;
    for (let phase = 0; phase < this.phaseCount; phase++) {
      mean += this.phaseWeights[phase] * this.phaseSolutions[phase][quantity][index];
    }
    return mean;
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
    this.analysis.solveOperatingPoint(driveKey, solution, this.resistiveCache);
    this.cache.set(driveKey, solution);
    if (!this.integrator?.isSpeculative(solution)) this.monitor.inspectSolution(this.analysis, solution);
    return solution;
  }
}
