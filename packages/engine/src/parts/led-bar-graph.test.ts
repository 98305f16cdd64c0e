import { describe, expect, it } from 'vitest';
import { matchNumbers, PartRun } from './testing/run-part';

const SETUP = {
  part: 'ledBarGraph',
  pins: { a1: [2, 220], c1: 'GND', a10: ['VCC', 1000], c10: 'GND' },
  setup: 'pinMode(2, OUTPUT); digitalWrite(2, HIGH);',
};

describe('LED bar graph', () => {
  it('lights each LED from its own source', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(50).currentsMa).toEqual(matchNumbers([13.64, ...Array(8).fill(0), 3]));
    run.setPowered(false);
    expect(run.readState(100).currentsMa).toEqual(matchNumbers([13.64, ...Array(9).fill(0)]));
  });

  it('restores its LEDs on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);' }).expectReversibleSteps(10);
  });
});
