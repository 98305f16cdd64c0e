import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const createStepCode = (masks) => `DDRB = 0x0F; ${masks.map((mask) => `PORTB = ${mask}; delay(3);`).join(' ')}`;
const STEP_DEGREES = 360 / 2048;
const SETUP = { part: 'stepperMotor', pins: { vcc: 'VCC', gnd: 'GND', in1: 8, in2: 9, in3: 10, in4: 11 } };

describe('stepper motor', () => {
  it.each([
    ['single coils', [1, 2, 4, 8, 1], 4],
    ['coil pairs backward', [9, 12, 6, 3], -3],
    ['half steps', [1, 3, 2, 6], 1.5],
    ['opposite coils', [1, 4, 1, 4], 0],
  ])('follows %s', (_name, masks, stepCount) => {
    expect(new PartRun({ ...SETUP, setup: createStepCode(masks) }).readState(50).angleDegrees).toBe(
      stepCount * STEP_DEGREES,
    );
  });

  it('keeps its angle, and stands still, without power', () => {
    const run = new PartRun({ ...SETUP, loop: createStepCode([1, 2, 4, 8]) });
    expect(run.readState(10).angleDegrees).toBe(3 * STEP_DEGREES);
    run.setPowered(false);
    expect(run.readState(50)).toMatchObject({ angleDegrees: 3 * STEP_DEGREES, coilMask: 0 });
  });

  it('restores its angle on step back', () => {
    new PartRun({ ...SETUP, loop: createStepCode([1, 2, 4, 8]) }).expectReversibleSteps(20);
  });
});
