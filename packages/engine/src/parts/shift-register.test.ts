import { describe, expect, it } from 'vitest';
import { createOutputCode, matchNumbers, PartRun } from './testing/run-part';

const LATCH_CODE = 'digitalWrite(4, HIGH); digitalWrite(4, LOW);';
const createShiftCode = (value) => `${createOutputCode(2, 3, 4)} shiftOut(2, 3, MSBFIRST, ${value});`;
const SETUP = {
  part: 'shiftRegister',
  pins: { vcc: 'VCC', gnd: 'GND', data: 2, clock: 3, latch: 4, outputEnable: 'GND', clear: '5V', q0: ['GND', 1000] },
  setup: createShiftCode(0xc5) + LATCH_CODE,
};

describe('shift register', () => {
  it('changes its outputs only at a latch pulse', () => {
    const run = new PartRun({ ...SETUP, setup: SETUP.setup + createShiftCode(0x02) });
    expect(run.readState(5)).toMatchObject({ value: 0xc5 });
    expect(['q0', 'q1', 'q7', 'serialOut'].map((pinName) => run.readVoltage(5, pinName))).toEqual(
      matchNumbers([5, 0, 5, 0]),
    );
  });

  it.each([
    ['clear is low', { clear: 'GND' }, 0],
    ['both clocks share a net', { latch: 3 }, 0x62],
  ])('latches another value when %s', (_name, pins, value) => {
    expect(new PartRun({ ...SETUP, pins: { ...SETUP.pins, ...pins } }).readState(5)).toMatchObject({ value });
  });

  it('passes PWM from its enable pin', () => {
    expect(
      new PartRun({
        ...SETUP,
        pins: { ...SETUP.pins, outputEnable: 9 },
        setup: `${SETUP.setup} analogWrite(9, 51);`,
      }).readVoltage(5, 'q0'),
    ).toBeCloseTo(4, 3);
  });

  it('loses its byte with its power', () => {
    const run = new PartRun(SETUP);
    expect(run.readState(5)).toMatchObject({ value: 0xc5 });
    run.setPowered(false);
    run.setPowered(true);
    expect(run.readState(25)).toMatchObject({ value: 0 });
  });

  it('restores both registers on step back', () => {
    new PartRun({ ...SETUP, loop: `digitalWrite(3, HIGH); digitalWrite(3, LOW); ${LATCH_CODE}` }).expectReversibleSteps(
      30,
    );
  });
});
