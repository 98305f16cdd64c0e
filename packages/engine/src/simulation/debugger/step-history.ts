import { US_PER_MS } from '../core/clock';
import type { Scheduler, Snapshot } from '../scheduler';

export const MIN_REVERSIBLE_STEP_COUNT = 1000;

/** A span is closed once it has both this many steps and this duration, which bounds the cost of its snapshots. */
const SPAN_STEP_COUNT = 250;
export const SPAN_DURATION_US = 20 * US_PER_MS;
/** One replay of a span keeps snapshots of this many of its last steps. A pause waits for them. */
const REPLAY_SNAPSHOT_COUNT = 10;

/** The start of one statement. */
interface StepEntry {
  kind: 'step';
  snapshot: Snapshot;
  stepCount: 1;
}

/** An interval that ran at full speed with no live input. Its steps are found by running it again. */
interface SpanEntry {
  kind: 'span';
  snapshot: Snapshot;
  endUs: number;
  stepCount: number;
}

/** The positions that a run can return to. */
export class StepHistory {
  private readonly entries: (StepEntry | SpanEntry)[] = [];
  private totalStepCount = 0;
  private openSpan: { snapshot: Snapshot; firstStepIndex: number } | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  /** Call with no open span. */
  get hasSteps(): boolean {
    return this.expandLastSpans();
  }

  /** Records the present position, which must be the start of a statement. */
  recordStep(): void {
    this.pushEntry({ kind: 'step', snapshot: this.scheduler.takeSnapshot(), stepCount: 1 });
  }

  /** Call before each interval that runs at full speed. */
  continueSpan(): void {
    const { openSpan, scheduler } = this;
    const { stepCount } = scheduler.board.machine;
    if (openSpan) {
      const durationUs = scheduler.timeUs - openSpan.snapshot.timeUs;
      if (stepCount - openSpan.firstStepIndex < SPAN_STEP_COUNT || durationUs < SPAN_DURATION_US) return;
      this.closeSpan();
    }
    this.openSpan = { snapshot: scheduler.takeSnapshot(), firstStepIndex: stepCount };
  }

  /** Call before anything that a replay would not repeat, such as a live input. */
  closeSpan(): void {
    const { openSpan, scheduler } = this;
    if (!openSpan) return;
    this.openSpan = null;
    const stepCount = scheduler.board.machine.stepCount - openSpan.firstStepIndex;
    if (stepCount === 0) return;
    this.pushEntry({
      kind: 'span',
      snapshot: openSpan.snapshot,
      endUs: scheduler.timeUs,
      stepCount: Math.max(1, stepCount),
    });
  }

  /** Restores the latest recorded step and removes it. Call with no open span. */
  restorePreviousStep(): boolean {
    const entry = this.expandLastSpans() && this.popEntry();
    if (entry) this.scheduler.restoreSnapshot(entry.snapshot);
    return !!entry;
  }

  /** Returns what `read` finds at the latest recorded step, with no effect on the run. Call with no open span. */
  inspectPreviousStep<Result>(read: () => Result): Result | undefined {
    const entry = this.expandLastSpans() && this.entries.at(-1);
    if (!entry) return undefined;
    return this.scheduler.runInIsolation(() => {
      this.scheduler.restoreSnapshot(entry.snapshot);
      return read();
    });
  }

  /** Replays spans until the last entry is a step, and returns whether there is one. */
  private expandLastSpans(): boolean {
    for (;;) {
      const entry = this.entries.at(-1);
      if (entry?.kind !== 'span') return entry !== undefined;
      this.popEntry();
      this.scheduler.runInIsolation(() => this.expandSpan(entry));
    }
  }

  private expandSpan(span: SpanEntry): void {
    const firstKeptIndex = Math.max(0, span.stepCount - REPLAY_SNAPSHOT_COUNT);
    this.replaySpan(span, (stepIndex) => {
      if (stepIndex < firstKeptIndex) return;
      if (stepIndex > 0 && stepIndex === firstKeptIndex) {
        this.pushEntry({ ...span, endUs: this.scheduler.timeUs, stepCount: stepIndex });
      }
      this.recordStep();
    });
  }

  /** Calls `onStep` at each step that starts within the span. */
  private replaySpan({ snapshot, endUs }: SpanEntry, onStep: (stepIndex: number) => void): void {
    const { scheduler } = this;
    scheduler.restoreSnapshot(snapshot);
    let stepCount = 0;
    if (scheduler.isAtStep) onStep(stepCount++);
    while (scheduler.runUntil(endUs, true) !== 'stopped' && scheduler.timeUs < endUs) onStep(stepCount++);
  }

  private pushEntry(entry: StepEntry | SpanEntry): void {
    const { entries } = this;
    entries.push(entry);
    this.totalStepCount += entry.stepCount;
    while (this.totalStepCount - entries[0].stepCount > MIN_REVERSIBLE_STEP_COUNT) {
      this.totalStepCount -= entries[0].stepCount;
      entries.shift();
    }
  }

  private popEntry(): StepEntry | SpanEntry | undefined {
    const entry = this.entries.pop();
    this.totalStepCount -= entry?.stepCount ?? 0;
    return entry;
  }
}
