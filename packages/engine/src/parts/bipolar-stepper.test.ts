import { describe, expect, it } from 'vitest';
import { createOutputCode, PartRun } from './testing/run-part';

const PINS = {
  vcc: 'VCC',
  gnd: 'GND',
  step: 3,
  dir: 2,
  rst: 'part:slp',
  vmot: 'cell:positive',
  'cell:negative': 'GND',
};
const PULSES = `${createOutputCode(2, 3)} digitalWrite(2, HIGH);
  for (int i = 0; i < 100; i++) { digitalWrite(3, HIGH); delay(1); digitalWrite(3, LOW); delay(1); }`;
const startRun = (pins = {}, options = {}) =>
  new PartRun({
    part: 'bipolarStepper',
    otherParts: { cell: 'battery' },
    pins: { ...PINS, ...pins },
    setup: PULSES,
    ...options,
  });

describe('bipolar stepper', () => {
  it.each([
    [{}, 180],
    [{ dir: 'GND' }, -180],
    [{ ms1: 'VCC' }, 90],
    [{ ms2: 'VCC' }, 45],
    [{ ms1: 'VCC', ms2: 'VCC' }, 22.5],
    [{ ms1: 'VCC', ms2: 'VCC', ms3: 'VCC' }, 11.25],
    [{ en: 'VCC' }, 0],
    [{ rst: 'GND' }, 0],
    [{ rst: 'VCC', slp: 'GND' }, 0],
  ])('with %j turns %d° for 100 pulses', (pins, angleDegrees) => {
    expect(startRun(pins).readState(300)).toMatchObject({ angleDegrees });
  });

  it.each([
    [{}, 180, []],
    [{ vmot: 'VCC' }, 180, ['board-difference']],
    [{ vmot: '3V3' }, 0, ['board-difference']],
    [{ en: '5V' }, 0, ['part-disabled']],
    [{ rst: 'GND' }, 0, ['part-disabled']],
    [{ rst: '5V', slp: 'GND' }, 0, ['part-disabled']],
    [{ rst: 7 }, 0, ['part-disabled']],
  ])('with %j turns %d° and reports %j', (pins, angleDegrees, expectedCodes) => {
    const run = startRun(pins);
    expect(run.readState(300)).toMatchObject({ angleDegrees });
    expect(run.listDiagnosticCodes()).toEqual(expectedCodes);
  });

  it('keeps its angle without power', () => {
    const run = startRun();
    const { angleDegrees } = run.readState(51);
    run.setPowered(false);
    expect(run.readState(300)).toMatchObject({ angleDegrees, isPowered: false });
    expect(angleDegrees).toBeCloseTo(26 * 1.8);
  });

  it('follows the trapezoidal speed profile of AccelStepper, there and back', () => {
    const run = startRun(
      {},
      {
        globals: '#include <AccelStepper.h>\nAccelStepper motor(AccelStepper::DRIVER, 3, 2);',
        setup:
          'motor.setMaxSpeed(200); motor.setAcceleration(200); motor.runToNewPosition(400); delay(500); motor.moveTo(-50);',
        loop: 'motor.run();',
      },
    );
    // One second of acceleration for 100 steps, one at full speed for 200, and one of braking.
    const stepCounts = [1000, 2000].map((timeMs) => run.readState(timeMs).angleDegrees / 1.8);
    expect(stepCounts).toEqual([expect.closeTo(100, -1.5), expect.closeTo(300, -1.5)]);
    expect([3000, 7500].map((timeMs) => run.readState(timeMs).angleDegrees)).toEqual([720, -90]);
  });

  it('restores its angle on step back', () => {
    startRun().expectReversibleSteps(50);
  });
});
