import { describe, expect, it } from 'vitest';
import { createI2cWriteCode, I2C_CONTROLLER_CODE, I2C_PINS } from './testing/i2c-controller';
import { PartRun } from './testing/run-part';

const PRINT_CODE = `Serial.begin(9600); ${createI2cWriteCode(0x68, [0])} startTransfer(0x68, 1);
  for (int i = 0; i < 7; i++) Serial.println(readByte(i == 6), HEX);
  stopTransfer();`;
const SETUP = {
  part: 'realTimeClock',
  pins: I2C_PINS,
  globals: I2C_CONTROLLER_CODE,
  setup: `delay(2500); ${PRINT_CODE}`,
};

describe('real-time clock', () => {
  it('starts at the local time of the run', () => {
    const run = new PartRun({ ...SETUP, localTimeMs: Date.UTC(2027, 6, 4, 18, 30) });
    expect(run.readSerialLines(2600).join(' ')).toBe('2 30 18 1 4 7 27');
  });

  it.each([
    ['into a leap day', [0x59, 0x59, 0x23, 7, 0x28, 2, 0x28], '1 0 0 1 29 2 28'],
    ['past noon in 12-hour mode', [0x59, 0x59, 0x51], '1 0 72 5 1 1 26'],
    ['nothing while halted', [0x90], '90 0 12 5 1 1 26'],
  ])('counts %s', (_name, registers, expected) => {
    const run = new PartRun({ ...SETUP, setup: createI2cWriteCode(0x68, [0, ...registers]) + SETUP.setup });
    expect(run.readSerialLines(2600).join(' ')).toBe(expected);
  });

  it('keeps the time that was set while it has no power', () => {
    const run = new PartRun({ ...SETUP, setup: createI2cWriteCode(0x68, [0, 0x30]) + SETUP.setup });
    expect(run.readState(100)).toMatchObject({ isPowered: true });
    run.setPowered(false);
    expect(run.readState(2400)).toMatchObject({ isPowered: false });
    run.setPowered(true);
    expect(run.readSerialLines(2600).join(' ')).toBe('32 0 12 5 1 1 26');
  });

  it('restores its register pointer on step back', () => {
    new PartRun(SETUP).expectReversibleSteps(700);
  });
});
