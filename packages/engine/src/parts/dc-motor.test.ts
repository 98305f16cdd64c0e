import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = {
  part: 'dcMotor',
  otherParts: { q: 'npnTransistor', d: 'diode' },
  pins: {
    1: 'VCC',
    2: 'q:collector',
    'q:base': [9, 1000],
    'q:emitter': 'GND',
    'd:anode': 'q:collector',
    'd:cathode': 'VCC',
  },
};

describe('DC motor', () => {
  it.each([
    [255, 4800],
    [102, 1920],
    [51, 0],
  ])('at the duty %d turns at %d rpm', (duty, rpm) => {
    expect(new PartRun({ ...SETUP, setup: `analogWrite(9, ${duty});` }).readState(50)).toMatchObject({ rpm });
  });

  it('turns backward when reversed, and stops without power', () => {
    const run = new PartRun({ part: 'dcMotor', pins: { 1: 'GND', 2: 'VCC' } });
    expect(run.readState(50)).toMatchObject({ rpm: -5000 });
    run.setPowered(false);
    expect(run.readState(100)).toMatchObject({ rpm: 0 });
  });

  it('stands still on an I/O pin', () => {
    const run = new PartRun({ part: 'dcMotor', pins: { 1: 9, 2: 'GND' }, setup: 'analogWrite(9, 255);' });
    expect(run.readState(50)).toMatchObject({ rpm: 0 });
  });

  it('restores its speed on step back', () => {
    new PartRun({ ...SETUP, loop: 'analogWrite(9, millis()); delay(60);' }).expectReversibleSteps(10);
  });
});
