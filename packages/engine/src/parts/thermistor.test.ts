import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'thermistor', pins: { 1: '5V', 2: ['GND', 10_000] } };

describe('thermistor', () => {
  it.each([
    [0, 1.1462],
    [25, 2.5],
    [100, 4.674],
  ])('at %d °C above 10 kΩ gives %d V', (temperatureC, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, temperatureC]] }).readVoltage(1, '2')).toBeCloseTo(voltage, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 50]] }).expectReversibleSteps(10);
  });
});
