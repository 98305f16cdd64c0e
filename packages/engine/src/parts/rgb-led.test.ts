import { describe, expect, it } from 'vitest';
import { matchNumbers, PartRun } from './testing/run-part';

const SETUP = {
  part: 'rgbLed',
  pins: { red: [9, 220], green: [10, 220], blue: [11, 220], common: 'GND' },
  setup: 'analogWrite(9, 255); analogWrite(10, 51); analogWrite(11, 0);',
};

describe('RGB LED', () => {
  it.each([
    ['cathode', 'GND', [13.64, 2.73, 0]],
    ['anode', '5V', [0, 10.91, 13.64]],
    ['anode', 'GND', [0, 0, 0]],
  ])('with a common %s on %s carries %j mA', (common, net, currentsMa) => {
    expect(
      new PartRun({ ...SETUP, part: ['rgbLed', { common }], pins: { ...SETUP.pins, common: net } }).readState(50)
        .currentsMa,
    ).toEqual(matchNumbers(currentsMa));
  });

  it('gets a warning for a colour that blinks with no wait', () => {
    const loop = 'digitalWrite(9, HIGH); digitalWrite(9, LOW); delay(500);';
    const run = new PartRun({ ...SETUP, setup: 'pinMode(9, OUTPUT);', loop });
    expect(run.readState(1900).currentsMa).toEqual([0, 0, 0]);
    expect(run.listDiagnosticCodes()).toContain('wait-missing');
  });

  it('restores its colour on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);' }).expectReversibleSteps(10);
  });
});
