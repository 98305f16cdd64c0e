import type { Timer } from '../../parts';
import type { StateStore } from './state-store';

export const US_PER_MS = 1000;
export const US_PER_SECOND = 1_000_000;

/** The part of the virtual machine that keeps virtual time. */
export interface TimeSource {
  readonly clock: { getTimeUs(): number };
  shortenRun(timeUs: number): void;
}

interface TimerEntry {
  state: { dueUs: number };
  callback: (dueUs: number) => void;
  /** Of timers that are due together, the one that was created first fires first. */
  creationIndex: number;
}

export type { Timer };

/** Virtual time, and the one-shot timers that fire between statements. */
export class Clock {
  /** No timer is due before this time. It can be early, because a postponed timer does not raise it. */
  nextDueUs = Infinity;
  /** The timers that have ever been scheduled, which most never are. */
  private readonly entries: TimerEntry[] = [];
  private timerCount = 0;

  constructor(private readonly source: TimeSource) {}

  get timeUs(): number {
    return this.source.clock.getTimeUs();
  }

  get timeMs(): number {
    return this.source.clock.getTimeUs() / US_PER_MS;
  }

  /** `callback` receives the due time, which the clock may have passed by the cost of one statement. */
  createTimer(states: StateStore, callback: (dueUs: number) => void): Timer {
    const state = states.register({ dueUs: Infinity });
    const creationIndex = this.timerCount++;
    let isListed = false;
    return {
      schedule: (dueUs) => {
        state.dueUs = dueUs;
        if (!isListed && dueUs < Infinity) {
          isListed = true;
          this.entries.push({ state, callback, creationIndex });
          this.entries.sort((left, right) => left.creationIndex - right.creationIndex);
        }
        if (dueUs >= this.nextDueUs) return;
        this.nextDueUs = dueUs;
        this.source.shortenRun(dueUs);
      },
      cancel: () => {
        state.dueUs = Infinity;
      },
      isScheduled: () => state.dueUs !== Infinity,
    };
  }

  /** Fires the timers that are due, earliest first. */
  fireDueTimers(): void {
    const timeUs = this.source.clock.getTimeUs();
    while (this.nextDueUs <= timeUs) {
      const entry = this.findEarliestEntry();
      if (!entry || this.nextDueUs > timeUs) return;
      entry.state.dueUs = Infinity;
      entry.callback(this.nextDueUs);
    }
  }

  /** Call after the timers' states were restored from a snapshot. */
  synchronize(): void {
    this.findEarliestEntry();
  }

  private findEarliestEntry(): TimerEntry | undefined {
    const { entries } = this;
    let earliestEntry: TimerEntry | undefined;
    let nextDueUs = Infinity;
    for (let index = 0, count = entries.length; index < count; index++) {
      const entry = entries[index];
      if (entry.state.dueUs >= nextDueUs) continue;
      earliestEntry = entry;
      nextDueUs = entry.state.dueUs;
    }
    this.nextDueUs = nextDueUs;
    return earliestEntry;
  }
}
