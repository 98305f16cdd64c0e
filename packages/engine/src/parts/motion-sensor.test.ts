import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = {
  part: 'motionSensor',
  pins: { vcc: 'VCC', gnd: 'GND', out: 2 },
  events: [
    [100, 1],
    [200, 0],
  ],
};

describe('motion sensor', () => {
  it('outputs 3.3 V during motion and for 2 s after it', () => {
    const run = new PartRun(SETUP);
    expect([99, 101, 2199, 2201].map((timeMs) => run.readVoltage(timeMs, 'out'))).toEqual([0, 3.3, 3.3, 0]);
  });

  it('restarts its hold time at new motion', () => {
    const run = new PartRun({ ...SETUP, events: [...SETUP.events, [2000, 1], [2100, 0]] });
    expect([4099, 4101].map((timeMs) => run.readVoltage(timeMs, 'out'))).toEqual([3.3, 0]);
  });

  it('loses its hold time with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(300)).toMatchObject({ isTriggered: true });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(320)).toMatchObject({ isTriggered: false });
  });

  it('restores its hold time on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(700);' }).expectReversibleSteps(10);
  });
});
