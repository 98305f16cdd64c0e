import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 'battery', pins: { positive: 'VIN', negative: 'GND' } };

describe('battery', () => {
  it('raises VIN to its voltage', () => {
    const run = new PartRun(SETUP);
    expect(run.readVoltage(1, 'positive')).toBeCloseTo(9, 3);
    expect(run.listDiagnosticCodes()).toEqual([]);
  });

  it('adds to a battery in series', () => {
    expect(
      new PartRun({
        ...SETUP,
        otherParts: { cell: ['battery', { voltageVolts: 1.5 }] },
        pins: { positive: ['GND', 1000], negative: 'cell:positive', 'cell:negative': 'GND' },
      }).readVoltage(1, 'positive'),
    ).toBeCloseTo(10.5, 3);
  });

  it('drives a loop that has no voltage against the board', () => {
    const run = new PartRun({
      ...SETUP,
      otherParts: { motor: 'dcMotor' },
      pins: { positive: 'motor:1', negative: 'motor:2' },
    });
    expect(run.readState(1, 'motor')).toMatchObject({ rpm: 9000 });
    expect(run.readVoltage(1, 'positive')).toBeNull();
  });
});
