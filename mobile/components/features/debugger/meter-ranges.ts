/** A reading in the range that an auto-ranging multimeter would pick. */
export interface RangedReading {
  value: number;
  fractionDigits: number;
  unit: string;
}

/** Below this, a value is shown in thousandths of its unit. */
const SMALL_RANGE_LIMIT = 0.1;
/** In thousandths of the main unit. Less would round to 0.0. */
const MIN_SMALL_VALUE = 0.05;

function selectRange(value: number, unit: string, smallUnit: string): RangedReading {
  const magnitude = Math.abs(value);
  if (magnitude * 1000 < MIN_SMALL_VALUE) return { value: 0, fractionDigits: 2, unit };
  if (magnitude < SMALL_RANGE_LIMIT) return { value: value * 1000, fractionDigits: 1, unit: smallUnit };
  return { value, fractionDigits: 2, unit };
}

export function selectVoltageRange(voltage: number): RangedReading {
  return selectRange(voltage, 'V', 'mV');
}

export function selectCurrentRange(currentMa: number): RangedReading {
  if (currentMa >= 1) return { value: currentMa, fractionDigits: 1, unit: 'mA' };
  return selectRange(currentMa, 'mA', 'µA');
}
