import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { pins: { 1: '5V', 2: ['GND', 1000] } };

describe('resistor', () => {
  it.each([
    [1000, 2.5],
    [4700, 0.877],
    [10_000_000, 0.0005],
  ])('of %d Ω above 1 kΩ divides 5 V to %d V', (resistanceOhms, voltage) => {
    expect(new PartRun({ ...SETUP, part: resistanceOhms }).readVoltage(1, '2')).toBeCloseTo(voltage, 3);
  });
});
