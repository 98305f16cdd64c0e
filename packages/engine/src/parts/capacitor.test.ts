import { describe, expect, it } from 'vitest';
import { matchNumbers, PartRun } from './testing/run-part';

/** The time constant is 100 ms. */
const SETUP = {
  part: 'capacitor',
  pins: { positive: [9, 1000], negative: 'GND' },
  setup: 'pinMode(9, OUTPUT); digitalWrite(9, HIGH);',
};

describe('capacitor', () => {
  it('charges exponentially from 0 V', () => {
    const run = new PartRun(SETUP);
    expect([100, 300, 2000].map((timeMs) => run.readVoltage(timeMs, 'positive'))).toEqual(
      matchNumbers([3.161, 4.751, 5], 2),
    );
  });

  it('keeps its charge once the source is disconnected', () => {
    expect(
      new PartRun({ ...SETUP, setup: `${SETUP.setup} delay(100); pinMode(9, INPUT);` }).readVoltage(5000, 'positive'),
    ).toBeCloseTo(3.161, 2);
  });

  it('restores its charge on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(7);' }).expectReversibleSteps(10);
  });
});
