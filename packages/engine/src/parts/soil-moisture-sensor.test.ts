import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'soilMoistureSensor', pins: { vcc: 'VCC', gnd: 'GND', out: 'A0' } };

describe('soil moisture sensor', () => {
  it.each([
    [0, 0],
    [1, 4.3],
  ])('at the level %d gives %d V', (level, voltage) => {
    expect(new PartRun({ ...SETUP, events: [[0, level]] }).readVoltage(1, 'out')).toBeCloseTo(voltage, 3);
  });

  it('scales its output with the supply', () => {
    expect(new PartRun({ ...SETUP, pins: { ...SETUP.pins, vcc: '3V3' } }).readVoltage(1, 'out')).toBeCloseTo(1.419, 3);
  });

  it('outputs 0 V while it has no power', () => {
    const run = new PartRun(SETUP);
    run.setPowered(false);
    expect(run.readVoltage(1, 'out')).toBe(0);
    run.setPowered(true);
    expect(run.readVoltage(2, 'out')).toBeCloseTo(2.15, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
