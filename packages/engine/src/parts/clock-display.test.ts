import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const startRun = (setup, loop?) =>
  new PartRun({
    part: 'clockDisplay',
    pins: { vcc: 'VCC', gnd: 'GND', clk: 3, dio: 2 },
    globals: '#include <TM1637Display.h>\nTM1637Display display(3, 2);',
    setup,
    loop,
  });

describe('clock display', () => {
  it.each([
    ['showNumberDec(1234)', [0x06, 0x5b, 0x4f, 0x66]],
    ['showNumberDec(0)', [0, 0, 0, 0x3f]],
    ['showNumberDec(-12)', [0, 0x40, 0x06, 0x5b]],
    ['showNumberDec(7, true, 2, 1)', [0, 0x3f, 0x07, 0]],
    ['showNumberDecEx(905, 0b01000000, true)', [0x3f, 0xef, 0x3f, 0x6d]],
    ['showNumberHexEx(0xAF)', [0, 0, 0x77, 0x71]],
  ])('after %s shows the segments %j', (call, digits) => {
    expect(startRun(`display.setBrightness(3); display.${call};`).readState(50)).toMatchObject({
      digits,
      brightness: 10 / 16,
    });
  });

  it('stays dark until it gets a brightness, and the run says so', () => {
    const run = startRun('display.showNumberDec(8);');
    expect(run.readState(50)).toMatchObject({ digits: [0, 0, 0, 0] });
    expect(run.listDiagnosticCodes()).toEqual(['call-missing']);
  });

  it('is blank after a loss of power', () => {
    const run = startRun('display.setBrightness(7); display.showNumberDec(8);');
    run.readState(50);
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(60)).toMatchObject({ digits: [0, 0, 0, 0] });
  });

  it('restores its digits on step back', () => {
    startRun('display.setBrightness(7);', 'display.showNumberDec(millis());').expectReversibleSteps(20);
  });
});
