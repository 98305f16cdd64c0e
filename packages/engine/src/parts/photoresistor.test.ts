import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'photoresistor', pins: { 1: '5V', 2: ['GND', 10_000] } };

describe('photoresistor', () => {
  it.each([
    [0.1, 0.1293],
    [10, 2],
    [1000, 4.7182],
  ])('at %d lx above 10 kΩ gives %d V', (lux, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, lux]] }).readVoltage(1, '2')).toBeCloseTo(voltage, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 10]] }).expectReversibleSteps(10);
  });
});
