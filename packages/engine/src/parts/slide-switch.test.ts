import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'slideSwitch', pins: { 1: 'GND', common: 2, 2: '5V' } };

describe('slide switch', () => {
  it('moves its common pin from pin 1 to pin 2, and never joins both', () => {
    const run = new PartRun({ ...SETUP, events: [[2, 1]] });
    expect([1, 3].map((timeMs) => run.readVoltage(timeMs, 'common'))).toEqual([0, 5]);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('restores its input on step back', () => {
    new PartRun({ ...SETUP, loop: 'delay(1);', events: [[2, 1]] }).expectReversibleSteps(10);
  });
});
