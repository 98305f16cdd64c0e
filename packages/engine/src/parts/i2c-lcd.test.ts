import { describe, expect, it } from 'vitest';
import { createI2cWriteCode, I2C_CONTROLLER_CODE, I2C_PINS } from './testing/i2c-controller';
import { PartRun } from './testing/run-part';

/** Pulses E with each nibble, with the backlight on. */
const encodeNibbles = (nibbles, rsLevel) =>
  nibbles.flatMap((nibble) => [0x0c, 0x08].map((bits) => (nibble << 4) | bits | rsLevel));
/** Selects 4 bits and two lines, turns the display on, and writes "Hi" at the address 0x14. */
const PORT_BYTES = [...encodeNibbles([2, 2, 8, 0, 0xc, 9, 4], 0), ...encodeNibbles([4, 8, 6, 9], 1)];
const SETUP = {
  part: ['i2cLcd', { size: '20x4' }],
  pins: I2C_PINS,
  globals: I2C_CONTROLLER_CODE,
  setup: createI2cWriteCode(0x27, PORT_BYTES),
};

describe('I2C LCD', () => {
  it('continues the first line in the third row of 20 × 4', () => {
    expect(new PartRun(SETUP).readState(50).lines).toEqual(['', '', 'Hi', ''].map((line) => line.padEnd(20)));
  });

  it('switches the backlight with P3', () => {
    expect(new PartRun({ ...SETUP, setup: createI2cWriteCode(0x27, [0]) }).readState(50)).toMatchObject({
      isBacklightOn: false,
    });
  });

  it.each([
    ['another address', { part: ['i2cLcd', { address: 0x3f }] }],
    ['SDA and SCL swapped', { pins: { ...I2C_PINS, sda: 'A5', scl: 'A4' } }],
  ])('stays off with %s', (_name, overrides) => {
    expect(new PartRun({ ...SETUP, ...overrides }).readState(50)).toMatchObject({ isDisplayOn: false });
  });

  it.each([
    ['A3', []],
    ['A4', ['i2c-wiring']],
    ['A5', ['i2c-wiring']],
  ])('with an LED on %s reports %j', (pinName, expectedCodes) => {
    const run = new PartRun({
      part: 'i2cLcd',
      otherParts: { led: 'led', resistor: 'resistor' },
      pins: { ...I2C_PINS, 'resistor:1': pinName, 'resistor:2': 'led:anode', 'led:cathode': 'GND' },
      globals: '#include <LiquidCrystal_I2C.h>\nLiquidCrystal_I2C lcd(0x27, 16, 2);',
      setup: `pinMode(${pinName}, OUTPUT); lcd.init();`,
    });
    expect(run.readState(1500)).toMatchObject({ isDisplayOn: expectedCodes.length === 0 });
    expect(run.listDiagnosticCodes()).toEqual(expectedCodes);
  });

  it('loses its text and settings with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(50)).toMatchObject({ isDisplayOn: true });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(70)).toMatchObject({ isDisplayOn: false, lines: Array(4).fill(' '.repeat(20)) });
  });

  it('restores its text on step back', () => {
    new PartRun({
      ...SETUP,
      setup: `${SETUP.setup} delay(50);`,
      loop: createI2cWriteCode(0x27, encodeNibbles([2, 1], 1)),
    }).expectReversibleSteps(700, 40);
  });
});
