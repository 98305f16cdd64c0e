import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'tiltSwitch', pins: { 1: ['5V', 10_000], 2: 'GND' } };

describe('tilt switch', () => {
  it.each([
    [0, 0],
    [1, 5],
  ])('with the input %d leaves %d V on a pull-up', (tilted, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, tilted]] }).readVoltage(1, '1')).toBeCloseTo(voltage, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
