import { describe, expect, it } from 'vitest';
import { createI2cWriteCode, I2C_CONTROLLER_CODE, I2C_PINS } from './testing/i2c-controller';
import { PartRun } from './testing/run-part';

const createCommandCode = (...bytes) => createI2cWriteCode(0x3c, [0x00, ...bytes]);
const createDataCode = (...bytes) => createI2cWriteCode(0x3c, [0x40, ...bytes]);
const DARK_ROWS = Array(64).fill('0'.repeat(32));
/** Turns on the charge pump, both remaps and the display. */
const START_CODE = createCommandCode(0x8d, 0x14, 0xa1, 0xc8, 0xaf);
const SETUP = { part: 'oledDisplay', pins: I2C_PINS, globals: I2C_CONTROLLER_CODE };

function listLitPixels({ rows }) {
  return rows.flatMap((row, y) =>
    [...BigInt(`0x${row}`).toString(2).padStart(128, '0')].flatMap((bit, x) => (bit === '1' ? `${x},${y}` : [])),
  );
}

describe('OLED display', () => {
  it.each([
    ['page addressing', [0xb1, 0x02, 0x11], ['18,8', '19,15']],
    ['horizontal addressing', [0x20, 0, 0x21, 5, 5], ['5,0', '5,15']],
    ['vertical addressing', [0x20, 1], ['0,0', '0,15']],
    ['no remaps', [0xa0, 0xc0], ['126,56', '127,63']],
    ['a start line', [0x41], ['1,6', '0,63']],
    ['no charge pump', [0x8d, 0x10], []],
  ])('places two bytes with %s', (_name, commands, pixels) => {
    const setup = START_CODE + createCommandCode(...commands) + createDataCode(0x01, 0x80);
    expect(listLitPixels(new PartRun({ ...SETUP, setup }).readState(50))).toEqual(pixels);
  });

  it('scrolls by one column in each interval', () => {
    const setup = START_CODE + createDataCode(1) + createCommandCode(0x26, 0, 0, 0, 7, 0, 0xff, 0x2f);
    expect(listLitPixels(new PartRun({ ...SETUP, setup }).readState(180))).toEqual(['3,0']);
  });

  it('loses its picture and its inversion with its power', () => {
    const run = new PartRun({ ...SETUP, setup: START_CODE + createCommandCode(0xa7) });
    expect(run.readState(50)).toMatchObject({ rows: Array(64).fill('f'.repeat(32)) });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(70)).toMatchObject({ rows: DARK_ROWS });
  });

  it('restores its frame buffer on step back', () => {
    new PartRun({ ...SETUP, setup: `${START_CODE} delay(50);`, loop: createDataCode(0xff) }).expectReversibleSteps(
      400,
      40,
    );
  });
});
