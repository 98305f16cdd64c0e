import type { PartContext } from '../definition';

export interface PulseTrain {
  /** Appends pairs of durations: the part's levels are 1 for the first of a pair, and 0 for the second. */
  queuePulses(durationsUs: readonly number[]): void;
  /** Counts the duration in progress too. */
  countQueuedDurations(): number;
}

export function createPulseTrain(part: PartContext): PulseTrain {
  const state = part.createState({ durationsUs: [] as number[] });
  const timer = part.createTimer((dueUs) => {
    state.durationsUs.shift();
    startDuration(dueUs);
  });

  function startDuration(startUs: number): void {
    const { durationsUs } = state;
    if (durationsUs.length === 0) return part.publishOutputs();
    timer.schedule(startUs + durationsUs[0]);
    part.setLevels(1 - (durationsUs.length % 2));
  }

  return {
    queuePulses(durationsUs) {
      state.durationsUs.push(...durationsUs);
      if (!timer.isScheduled()) startDuration(part.getTimeUs());
    },
    countQueuedDurations: () => state.durationsUs.length,
  };
}

export function listBits(bytes: readonly number[], order: 'msbFirst' | 'lsbFirst'): number[] {
  return bytes.flatMap((value) =>
    Array.from({ length: 8 }, (_, index) => (value >> (order === 'lsbFirst' ? index : 7 - index)) & 1),
  );
}
