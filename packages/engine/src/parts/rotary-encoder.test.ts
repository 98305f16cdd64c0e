import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'rotaryEncoder', pins: { vcc: 'VCC', gnd: 'GND', clk: 2, dt: 3, sw: ['5V', 10_000] } };

describe('rotary encoder', () => {
  it.each([
    [1, '01 00 10 11 11'],
    [-1, '10 00 01 11 11'],
    [2, '01 00 10 11 01'],
  ])('turned by %d gives the CLK and DT levels %s', (detentCount, expected) => {
    const run = new PartRun({ ...SETUP, events: [[0, detentCount]] });
    const readLevels = (timeMs) =>
      ['clk', 'dt'].map((pinName) => Number(run.readVoltage(timeMs, pinName) > 2.5)).join('');
    expect([2, 7, 12, 17, 22].map(readLevels).join(' ')).toBe(expected);
  });

  it('closes its button without power, but pulls nothing up', () => {
    const run = new PartRun({ ...SETUP, events: [[2, 1, 'pressed']] });
    run.setPowered(false);
    expect([1, 3].map((timeMs) => run.readVoltage(timeMs, 'sw'))).toEqual([5, 0]);
    expect(run.readVoltage(3, 'clk')).toBeNull();
  });

  it('restores a turn in progress on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(4);', events: [[2, 3]] }).expectReversibleSteps(10);
  });
});
