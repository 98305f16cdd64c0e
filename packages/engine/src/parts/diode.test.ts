import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'diode', pins: { anode: '5V', cathode: ['GND', 1000] } };

describe('diode', () => {
  it('drops 0.7 V forward', () => {
    expect(new PartRun(SETUP).readVoltage(1, 'cathode')).toBeCloseTo(4.3, 3);
  });

  it('blocks in reverse', () => {
    expect(new PartRun({ ...SETUP, pins: { cathode: '5V', anode: ['GND', 1000] } }).readVoltage(1, 'anode')).toBe(0);
  });
});
