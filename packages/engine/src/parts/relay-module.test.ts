import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = {
  part: 'relayModule',
  pins: { vcc: 'VCC', gnd: 'GND', in: 2, com: '3V3', no: ['GND', 1000], nc: ['GND', 1000] },
  setup: 'pinMode(2, OUTPUT); digitalWrite(2, HIGH);',
};

describe('relay module', () => {
  it.each([
    ['high', 1, true],
    ['high', 0, false],
    ['low', 0, true],
    ['low', 1, false],
  ])('with a %s trigger and the level %d has isEnergized %s', (trigger, level, isEnergized) => {
    const run = new PartRun({
      ...SETUP,
      part: ['relayModule', { trigger }],
      setup: `pinMode(2, OUTPUT); digitalWrite(2, ${level});`,
    });
    expect(run.readState(1)).toMatchObject({ isEnergized });
    expect([run.readVoltage(1, 'no'), run.readVoltage(1, 'nc')]).toEqual(isEnergized ? [3.3, 0] : [0, 3.3]);
  });

  it('releases while it has no power', () => {
    const run = new PartRun(SETUP);
    expect(run.readVoltage(1, 'no')).toBe(3.3);
    run.setPowered(false);
    expect(run.readVoltage(2, 'no')).toBe(0);
    run.setPowered(true);
    expect(run.readVoltage(3, 'no')).toBe(3.3);
  });

  it('restores its contacts on step back', () => {
    new PartRun({ ...SETUP, loop: 'digitalWrite(2, !digitalRead(2));' }).expectReversibleSteps(10);
  });
});
