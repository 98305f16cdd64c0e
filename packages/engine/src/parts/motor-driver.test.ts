import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

const SETUP = {
  part: 'motorDriver',
  otherParts: { motor: 'dcMotor', battery: 'battery' },
  pins: {
    vcc: 'VCC',
    gnd3: 'GND',
    motorSupply: 'battery:positive',
    'battery:negative': 'GND',
    enable1: 9,
    in1: 2,
    in2: 3,
    out1: 'motor:1',
    out2: 'motor:2',
  },
};
const createDriveCode = (in1, in2, duty) =>
  `${createOutputCode(2, 3)} digitalWrite(2, ${in1}); digitalWrite(3, ${in2}); analogWrite(9, ${duty});`;

describe('motor driver', () => {
  it.each([
    [1, 0, 255, 6600],
    [0, 1, 255, -6600],
    [1, 0, 102, 2640],
    [1, 1, 255, 0],
    [1, 0, 0, 0],
  ])('with the inputs %d and %d and the duty %d gives %d rpm from 9 V', (in1, in2, duty, rpm) => {
    expect(new PartRun({ ...SETUP, setup: createDriveCode(in1, in2, duty) }).readState(50, 'motor')).toMatchObject({
      rpm,
    });
  });

  it('reads open inputs as high', () => {
    expect(new PartRun(SETUP).readVoltage(1, 'out3')).toBeCloseTo(7.8, 3);
  });

  it('releases the motor when its logic supply fails', () => {
    const run = new PartRun({ ...SETUP, setup: createDriveCode(1, 0, 255) });
    expect(run.readState(50, 'motor')).toMatchObject({ rpm: 6600 });
    run.setPowered(false);
    expect(run.readState(100, 'motor')).toMatchObject({ rpm: 0 });
  });

  it('restores its outputs on step back', () => {
    new PartRun({ ...SETUP, loop: createDriveCode(1, 0, 255) }).expectReversibleSteps(10);
  });
});
