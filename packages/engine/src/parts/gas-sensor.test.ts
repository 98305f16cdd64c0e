import { describe, expect, it } from 'vitest';
import { matchNumbers, PartRun } from './testing/run-part';

const SETUP = { part: 'gasSensor', pins: { vcc: 'VCC', gnd: 'GND', analogOut: 'A0', digitalOut: 2 } };

describe('gas sensor', () => {
  it.each([
    [0.49, [2.45, 5]],
    [0.5, [2.5, 0]],
  ])('at the level %d gives %j V', (level, voltages) => {
    const run = new PartRun({ ...SETUP, events: [[0, level]] });
    expect(['analogOut', 'digitalOut'].map((pinName) => run.readVoltage(1, pinName))).toEqual(
      matchNumbers(voltages, 3),
    );
  });

  it('outputs 0 V while it has no power', () => {
    const run = new PartRun(SETUP);
    run.setPowered(false);
    expect(run.readVoltage(1, 'analogOut')).toBe(0);
    run.setPowered(true);
    expect(run.readVoltage(2, 'analogOut')).toBeCloseTo(0.5, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
