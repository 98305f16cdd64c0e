import { expect, it } from 'vitest';

import { selectCurrentRange, selectVoltageRange } from './meter-ranges';

it.each([
  ['13.6 mA', selectCurrentRange(13.636)],
  ['0.50 mA', selectCurrentRange(0.5)],
  ['2.5 µA', selectCurrentRange(0.0025)],
  ['0.00 mA', selectCurrentRange(1e-9)],
  ['5.00 V', selectVoltageRange(5)],
  ['1.1 mV', selectVoltageRange(0.0011)],
  ['0.00 V', selectVoltageRange(-1e-12)],
])('shows %s', (expected, { value, fractionDigits, unit }) => {
  expect(`${value.toFixed(fractionDigits)} ${unit}`).toBe(expected);
});
