/** Absorbs the solver's rounding, so that an exact threshold voltage is on the same side every time. */
export const THRESHOLD_TOLERANCE = 1e-6;
export const MAX_LOGIC_THRESHOLD = 2.5 - THRESHOLD_TOLERANCE;

/** Returns the voltage from which a part reads a logic HIGH. */
export function getLogicThreshold(supplyVoltage: number): number {
  const threshold = supplyVoltage / 2 - THRESHOLD_TOLERANCE;
  return threshold > 0 && threshold < MAX_LOGIC_THRESHOLD ? threshold : MAX_LOGIC_THRESHOLD;
}
