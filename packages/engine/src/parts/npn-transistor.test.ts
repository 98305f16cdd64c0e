import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'npnTransistor', pins: { collector: ['5V', 470], emitter: 'GND' } };

describe('NPN transistor', () => {
  it.each([
    ['off', ['GND', 1000], 5],
    ['active with a gain of 100', ['5V', 100_000], 2.979],
    ['saturated', ['5V', 1000], 0.2],
  ])('is %s', (_region, base, voltage) => {
    expect(new PartRun({ ...SETUP, pins: { ...SETUP.pins, base } }).readVoltage(1, 'collector')).toBeCloseTo(
      voltage,
      3,
    );
  });

  it('switches within each PWM period', () => {
    expect(
      new PartRun({ ...SETUP, pins: { ...SETUP.pins, base: [9, 1000] }, setup: 'analogWrite(9, 51);' }).readVoltage(
        1,
        'collector',
      ),
    ).toBeCloseTo(0.2 * 0.2 + 0.8 * 5, 3);
  });
});
