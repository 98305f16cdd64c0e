import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

/** Each word is a register address and its value. The first word reaches the far module. */
const createWriteCode = (...words) =>
  `digitalWrite(4, LOW); ${words.map((word) => `shiftWord(${word});`).join(' ')} digitalWrite(4, HIGH);`;
const DARK_ROWS = Array(8).fill(0);
const MODULES = [
  [0x81, 0, 0, 0, 0, 0, 0, 0],
  [0, 0, 0, 0, 0, 0, 0, 0x05],
];
const SETUP = {
  part: ['ledMatrix', { moduleCount: 2 }],
  pins: { vcc: 'VCC', gnd: 'GND', din: 2, clk: 3, cs: 4 },
  globals: 'void shiftWord(int value) { shiftOut(2, 3, MSBFIRST, value >> 8); shiftOut(2, 3, MSBFIRST, value); }',
  setup: createOutputCode(2, 3, 4) + createWriteCode(0x0c01, 0x0c01) + createWriteCode(0x0805, 0x0181),
};

describe('LED matrix', () => {
  it.each([
    ['the scan limit of power-up', [], DARK_ROWS],
    ['a scan limit of 8 digits', [0x0b07], MODULES[1]],
    ['the decoder', [0x0b07, 0x0980], [0, 0, 0, 0, 0, 0, 0, 0x5b]],
    ['shutdown', [0x0b07, 0x0c00], DARK_ROWS],
    ['the display test', [0x0f01], Array(8).fill(0xff)],
  ])('applies %s to one module of a chain', (_name, words, rows) => {
    const setup = SETUP.setup + words.map((word) => createWriteCode(word, 0)).join('');
    expect(new PartRun({ ...SETUP, setup }).readState(20).litRows).toEqual([MODULES[0], rows]);
  });

  it('does not work from 3.3 V', () => {
    expect(new PartRun({ ...SETUP, pins: { ...SETUP.pins, vcc: '3V3' } }).readState(20)).toMatchObject({
      isPowered: false,
      modules: [DARK_ROWS, DARK_ROWS],
    });
  });

  it('loses its registers with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(20)).toMatchObject({ modules: MODULES });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(40)).toMatchObject({ modules: [DARK_ROWS, DARK_ROWS] });
  });

  it('restores its registers on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);' }).expectReversibleSteps(25);
  });
});
