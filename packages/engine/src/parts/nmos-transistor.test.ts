import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'nmosTransistor', otherParts: { cell: ['battery', { voltageVolts: 1.5 }] } };

describe('N-channel MOSFET', () => {
  it.each([
    ['open at 1.5 V', 'cell:positive', 5],
    ['0.1 Ω at 3.3 V', '3V3', 0.005],
  ])('is %s on the gate', (_state, gate, voltage) => {
    expect(
      new PartRun({ ...SETUP, pins: { gate, drain: ['5V', 100], source: 'GND', 'cell:negative': 'GND' } }).readVoltage(
        1,
        'drain',
      ),
    ).toBeCloseTo(voltage, 3);
  });

  it('conducts through its body diode when reversed', () => {
    expect(
      new PartRun({ ...SETUP, pins: { gate: 'GND', drain: 'GND', source: ['5V', 1000] } }).readVoltage(1, 'source'),
    ).toBeCloseTo(0.7, 3);
  });
});
