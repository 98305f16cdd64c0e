import { describe, expect, it } from 'vitest';
import { matchNumbers, PartRun } from './testing/run-part';

const SETUP = { part: 'joystick', pins: { vcc: 'VCC', gnd: 'GND', x: 'A0', y: 'A1', sw: ['5V', 10_000] } };

describe('joystick', () => {
  it.each([
    ['x', 0, [0, 2.5, 5]],
    ['y', 0.9, [2.5, 4.5, 5]],
    ['pressed', 1, [2.5, 2.5, 0]],
  ])('with %s at %d gives %j V', (input, value, voltages) => {
    const run = new PartRun({ ...SETUP, events: [[0, value, input]] });
    expect(['x', 'y', 'sw'].map((pinName) => run.readVoltage(1, pinName))).toEqual(matchNumbers(voltages, 3));
  });

  it('outputs 0 V while it has no power', () => {
    const run = new PartRun(SETUP);
    run.setPowered(false);
    expect(run.readVoltage(1, 'x')).toBe(0);
    run.setPowered(true);
    expect(run.readVoltage(2, 'x')).toBeCloseTo(2.5, 3);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1, 'y']] }).expectReversibleSteps(10);
  });
});
