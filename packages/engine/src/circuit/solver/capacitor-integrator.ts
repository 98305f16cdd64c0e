import { clampNumber } from '../../utilities';
import type { IndexedElement } from './linear-model';
import type { NodalAnalysis } from './nodal-analysis';
import type { Period, Solution } from './solution';

/** Below one step of the ADC. */
const STEP_VOLTAGE = 0.004;
/** For a subcircuit with no I/O pin, which the ADC cannot read. */
const UNMEASURED_STEP_VOLTAGE = 0.02;
/** Within one phase of a PWM period. It keeps the ripple small, so that the mean over the phases is valid. */
const PHASE_STEP_VOLTAGE = 0.05;
const SETTLED_VOLTAGE = 1e-5;
const MIN_STEP_US = 10;
/** So long that every capacitor is an open circuit. */
const SETTLED_STEP_US = 1e14;
/** Keeps the charge of a disconnected capacitor above the solver's rounding errors. */
const MIN_CONDUCTANCE = 1e-10;
/** The range of a step's change, relative to the limits above, in which the step keeps its length. */
const MIN_STEP_RATIO = 0.5;
const MAX_STEP_RATIO = 1.5;
const MAX_GROWTH_FACTOR = 8;
/** A longer step must change the voltages nearly in proportion, or it is too close to a time constant. */
const MIN_LINEARITY = 0.8;

export interface CapacitorStep {
  readonly startUs: number;
  readonly durationUs: number;
  /** Infinity once the capacitors have settled. */
  readonly dueUs: number;
  readonly voltages: readonly number[];
  /** By how much each voltage changes over the step. */
  readonly changes: readonly number[];
}

interface Trial {
  durationUs: number;
  changes: number[];
  largestChange: number;
  ratio: number;
}

interface PeriodSolver extends Period {
  discardSolutions(): void;
  solvePeriod(): void;
}

/**
 * Charges a subcircuit's capacitors by backward Euler steps, each as long as a change of about `stepVoltage` takes. Within a step,
 * a capacitor is its start voltage behind a conductance of its capacitance divided by the step's duration.
 */
export class CapacitorIntegrator {
  step: CapacitorStep;
  private readonly capacitors: IndexedElement<'capacitor'>[];
  private readonly stepVoltage: number;
  private trialDurationUs = SETTLED_STEP_US;

  constructor(
    private readonly analysis: NodalAnalysis,
    private readonly period: PeriodSolver,
  ) {
    this.capacitors = analysis.capacitors;
    this.stepVoltage = analysis.subcircuit.ioPins.length > 0 ? STEP_VOLTAGE : UNMEASURED_STEP_VOLTAGE;
    const zeros = this.capacitors.map(() => 0);
    this.step = { startUs: 0, durationUs: SETTLED_STEP_US, dueUs: Infinity, voltages: zeros, changes: zeros };
    this.restoreStep(this.step);
  }

  restoreStep(step: CapacitorStep): void {
    this.step = step;
    this.applyModel(step.voltages, step.durationUs);
  }

  /** Whether `solution` comes from a trial step that is too long, so that the circuit may never reach it. */
  isSpeculative(solution: Solution): boolean {
    return (
      this.trialDurationUs > MIN_STEP_US &&
      this.capacitors.some(
        ({ index }) => Math.abs(this.getChange(solution, index)) > PHASE_STEP_VOLTAGE * MAX_STEP_RATIO,
      )
    );
  }

  /** Ends the present step at `timeUs`, and solves the period for the next one. */
  startStep(timeUs: number): void {
    const { startUs, durationUs, dueUs, changes } = this.step;
    let { voltages } = this.step;
    if (dueUs !== Infinity && timeUs > startUs) {
      const fraction = Math.min(1, (timeUs - startUs) / durationUs);
      voltages = voltages.map((voltage, order) => voltage + fraction * changes[order]);
      this.applyModel(voltages, durationUs);
    }
    let trial = this.solveTrial();
    if (durationUs === SETTLED_STEP_US ? trial.largestChange >= SETTLED_VOLTAGE : trial.ratio > MAX_STEP_RATIO) {
      if (durationUs > MIN_STEP_US) trial = this.tryDuration(voltages, MIN_STEP_US);
    }
    trial = this.lengthenStep(voltages, trial);
    const isSettled =
      trial.largestChange < SETTLED_VOLTAGE && (trial.durationUs === SETTLED_STEP_US || trial.ratio >= MIN_STEP_RATIO);
    this.step = {
      startUs: timeUs,
      durationUs: trial.durationUs,
      dueUs: isSettled ? Infinity : timeUs + trial.durationUs,
      voltages,
      changes: trial.changes,
    };
  }

  private lengthenStep(voltages: readonly number[], shortestTrial: Trial): Trial {
    let trial = shortestTrial;
    while (trial.ratio < MIN_STEP_RATIO && trial.durationUs < SETTLED_STEP_US) {
      const factor = Math.min(MAX_GROWTH_FACTOR, 1 / trial.ratio);
      const longerTrial = this.tryDuration(voltages, trial.durationUs * factor);
      const isLinear =
        longerTrial.largestChange < SETTLED_VOLTAGE || longerTrial.ratio >= MIN_LINEARITY * factor * trial.ratio;
      if (!isLinear || longerTrial.ratio > MAX_STEP_RATIO) return this.tryDuration(voltages, trial.durationUs);
      trial = longerTrial;
    }
    return trial;
  }

  private tryDuration(voltages: readonly number[], durationUs: number): Trial {
    this.applyModel(voltages, clampNumber(Math.round(durationUs), MIN_STEP_US, SETTLED_STEP_US));
    return this.solveTrial();
  }

  private solveTrial(): Trial {
    const { period, capacitors } = this;
    period.solvePeriod();
    const changes: number[] = [];
    let largestChange = 0;
    let largestPhaseChange = 0;
    for (let order = 0; order < capacitors.length; order++) {
      let meanChange = 0;
      for (let phase = 0; phase < period.phaseCount; phase++) {
        const change = this.getChange(period.phaseSolutions[phase], capacitors[order].index);
        meanChange += period.phaseWeights[phase] * change;
        largestPhaseChange = Math.max(largestPhaseChange, Math.abs(change));
      }
      changes.push(meanChange);
      largestChange = Math.max(largestChange, Math.abs(meanChange));
    }
    const ratio = Math.max(largestChange / this.stepVoltage, largestPhaseChange / PHASE_STEP_VOLTAGE);
    return { durationUs: this.trialDurationUs, changes, largestChange, ratio };
  }

  private getChange(solution: Solution, branchIndex: number): number {
    const { fromNodes, toNodes, voltageDrops } = this.analysis;
    const { voltages } = solution.islands ?? solution;
    return voltages[fromNodes[branchIndex]] - voltages[toNodes[branchIndex]] - voltageDrops[branchIndex];
  }

  private applyModel(voltages: readonly number[], durationUs: number): void {
    const { reactiveConductances, voltageDrops } = this.analysis;
    this.trialDurationUs = durationUs;
    this.capacitors.forEach(({ index, element }, order) => {
      reactiveConductances[index] = Math.max(MIN_CONDUCTANCE, element.capacitanceMicrofarads / durationUs);
      voltageDrops[index] = voltages[order];
    });
    this.period.discardSolutions();
  }
}
