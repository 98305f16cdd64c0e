import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'temperatureSensor', pins: { vcc: 'VCC', gnd: 'GND', out: 'A0' } };

describe('temperature sensor', () => {
  it.each([
    [-40, 0.1],
    [125, 1.75],
  ])('at %d °C gives %d V', (temperatureC, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, temperatureC]] }).readVoltage(1, 'out')).toBeCloseTo(voltage, 3);
  });

  it('outputs 0 V while it has no power', () => {
    const run = new PartRun(SETUP);
    run.setPowered(false);
    expect(run.readVoltage(1, 'out')).toBe(0);
    run.setPowered(true);
    expect(run.readVoltage(2, 'out')).toBeCloseTo(0.75, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
