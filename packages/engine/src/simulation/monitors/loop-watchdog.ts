import { findEndlessLoop } from '../../blocks';
import { US_PER_SECOND } from '../core/clock';
import type { SourceLocation } from '../core/diagnostic-log';
import { getSourceLocation, locateLine, reportWarning, type RunContext } from '../core/run-context';
import type { Scheduler } from '../scheduler';
import { probeIdleLoop } from './idle-probe';

const LOOP_TIMEOUT_SECONDS = 5;

/** Stops a program that runs for 5 s without a pause. In a typed sketch, polling, printing and idling count as pauses. */
export class LoopWatchdog {
  private readonly state;
  private readonly isTypedSketch: boolean;

  constructor(private readonly context: RunContext) {
    this.state = context.states.register({ pauseEndUs: 0 });
    this.isTypedSketch = context.plan.generatedSketch === null;
  }

  /** The end of the latest wait, which may still be in progress. */
  get pauseEndUs(): number {
    return this.state.pauseEndUs;
  }

  get deadlineUs(): number {
    return this.state.pauseEndUs + LOOP_TIMEOUT_SECONDS * US_PER_SECOND;
  }

  recordWait(endUs: number): void {
    if (endUs > this.state.pauseEndUs) this.state.pauseEndUs = endUs;
  }

  recordPoll(): void {
    if (this.isTypedSketch) this.recordWait(this.context.machine.clock.getTimeUs());
  }

  /** Call after each run of the machine. `isIdle` is true if it has no code left to run. */
  checkDeadline(timeUs: number, isIdle: boolean, scheduler: Pick<Scheduler, 'board' | 'runInIsolation'>): void {
    if (isIdle) this.recordWait(timeUs);
    if (timeUs < this.deadlineUs) return;
    const { interrupts, power, watchdogTimer } = scheduler.board;
    const awaitsHardware = interrupts.status.enabledVectors !== 0 || power.isSleeping || watchdogTimer.isRunning;
    if (awaitsHardware || (this.isTypedSketch && scheduler.runInIsolation(() => probeIdleLoop(scheduler.board)))) {
      this.recordWait(timeUs);
      return;
    }
    reportWarning(this.context, 'loop-timeout', this.isTypedSketch ? 'loopTimeout.sketch' : 'loopTimeout.blocks', {
      severity: 'error',
      params: { seconds: LOOP_TIMEOUT_SECONDS },
      location: this.locateLoop(),
    });
  }

  /** In a block program the loop is at fault, not the block that happens to be running. */
  private locateLoop(): SourceLocation {
    const { plan, machine } = this.context;
    // The code between two iterations of `loop` has no line.
    const location = machine.line === 0 ? locateLine(plan, machine.stepLine) : getSourceLocation(this.context);
    const loop = plan.blocks && findEndlessLoop(plan.blocks, location.blockId ?? '');
    if (!loop || !plan.generatedSketch) return location;
    return locateLine(plan, plan.generatedSketch.sourceMap.blockIdByLine.indexOf(loop.id));
  }
}
