import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'pushButton', pins: { '1a': ['5V', 10_000], '2b': 'GND' } };

describe('push button', () => {
  it.each([
    [0, 5],
    [1, 0],
  ])('with the input %d leaves %d V on the joined leg', (pressed, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, pressed]] }).readVoltage(1, '1b')).toBeCloseTo(voltage, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
