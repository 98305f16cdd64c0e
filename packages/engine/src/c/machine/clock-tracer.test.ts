import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startSketch } from '../testing/test-sketch';

const DURATION_US = 12_000;
const WRAP_US = 2 ** 32;

const GLOBALS = `
  unsigned long now, last, previous, older, times[2]; long long wide; int phase;
  bool isDue(unsigned long time, unsigned long &start) { if (time - start < 2500) return false; start = time; return true; }
  unsigned long getElapsed() { return micros() - last; }
  void showPhase(int value) { if (value != phase) writeOutput(phase = value); }`;

const DEADLINE_STATEMENTS = [
  'if (micros() - last >= 3000) { last += 3000; writeOutput(1); }',
  'now = micros(); if (now - last > 3500) writeOutput(last = now);',
  'if ((long)(micros() - last) >= 0) writeOutput(last = micros() + 4000);',
  '{ unsigned long start = micros(); while (micros() - start < 3001) {} writeOutput(start); }',
  'if (isDue(micros(), times[0])) writeOutput(times[0]);',
  'if (3000 < getElapsed()) writeOutput(last = micros());',
  'showPhase(micros() / 3000 % 2);',
  'showPhase(micros() % 6000 < 2000);',
  'if (micros() - last > 3000) { last = micros(); writeOutput(previous); } previous = micros();',
];

const OTHER_STATEMENTS = [
  'now = micros();',
  'now = millis();',
  'older = previous; previous = now;',
  'now++;',
  'if (now - older > 20) phase++;',
  'times[1] = micros();',
  'wide = micros();',
  'if (micros() % 1000 == 500) writeOutput(now + older + times[1] + wide);',
  'if (millis() - last >= 3) { last = millis(); writeOutput(now - older); }',
  'showPhase((micros() & 1024) != 0);',
  'showPhase((unsigned char)(now / 8) > 100);',
  'showPhase(last - micros() > 4294962296UL);',
  'if (readInput() != phase) { phase = readInput(); writeOutput(now); }',
];

/** Stepping executes every iteration. The input changes halfway. */
function runSketch(loop: string, startUs: number, method: 'run' | 'step') {
  const { machine, host } = startSketch(GLOBALS, 'last = times[0] = micros();', loop);
  machine.timeUs = startUs;
  const variables = [0.5, 1].map((fraction) => {
    const untilUs = startUs + fraction * DURATION_US;
    while (machine.timeUs < untilUs) machine[method](untilUs);
    host.input++;
    return machine.listVariables();
  });
  return { result: [host.output, variables, machine.timeUs, machine.stepCount], host };
}

describe('fast-forward to a deadline', () => {
  it.each(DEADLINE_STATEMENTS)('skips most iterations, with the results of running them all: %s', (loop) => {
    for (const startUs of [0, WRAP_US / 2 - 5000, WRAP_US - 5000]) {
      const [fast, stepped] = [runSketch(loop, startUs, 'run'), runSketch(loop, startUs, 'step')];
      expect(fast.result).toEqual(stepped.result);
      expect(fast.host.output.length).toBeGreaterThan(2);
      expect(fast.host.pollCount).toBeLessThan(stepped.host.pollCount / 3);
    }
  });

  it('gives the results of running every iteration, for any mix of clock uses', () => {
    const statements = fc.array(fc.constantFrom(...DEADLINE_STATEMENTS, ...OTHER_STATEMENTS), {
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(statements, fc.constantFrom(0, WRAP_US - 5000), (loop, startUs) => {
        expect(runSketch(loop.join('\n'), startUs, 'run').result).toEqual(
          runSketch(loop.join('\n'), startUs, 'step').result,
        );
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('work limit', () => {
  it.each([
    ['phase++;', 1000],
    ['delay(100); phase++;', 1e6],
    ['if (millis() - last >= 600) last += 600;', 1e6],
  ])('counts only executed time: %s', (loop, expectedUs) => {
    const { machine } = startSketch(GLOBALS, '', loop);
    machine.setWorkLimit(1000);
    machine.run(1e6);
    expect(machine.timeUs).toBeCloseTo(expectedUs, -2);
    expect(machine.isWorkLimitReached()).toBe(expectedUs === 1000);
  });
});
