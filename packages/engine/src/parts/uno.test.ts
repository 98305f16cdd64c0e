import { describe, expect, it } from 'vitest';
import { PartRun } from './testing/run-part';

const SETUP = { part: 1000, setup: 'pinMode(A4, OUTPUT); pinMode(A5, OUTPUT); digitalWrite(A4, HIGH);' };

describe('Uno', () => {
  it.each([
    ['SDA', 5],
    ['SCL', 0],
    ['3V3', 3.3],
    ['VIN', 5],
  ])('drives %s at %d V while A4 is high', (pinName, voltage) => {
    expect(new PartRun({ ...SETUP, pins: { 1: pinName, 2: 'GND' } }).readVoltage(1, '1')).toBeCloseTo(voltage, 3);
  });
});
