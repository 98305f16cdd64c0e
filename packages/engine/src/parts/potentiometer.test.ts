import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'potentiometer', pins: { 1: 'GND', 2: '5V', wiper: 'A0' } };

describe('potentiometer', () => {
  it.each([
    [0, 0],
    [0.3, 1.5],
    [1, 5],
  ])('at %d gives %d V', (position, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, position]] }).readVoltage(1, 'wiper')).toBeCloseTo(voltage, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
